export { EditEventScreen as default } from '@/features/staff-events/presentation/screens/EditEventScreen';
