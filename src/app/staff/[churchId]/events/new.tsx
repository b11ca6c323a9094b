export { NewEventScreen as default } from '@/features/staff-events/presentation/screens/NewEventScreen';
