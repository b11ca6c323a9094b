export { StaffEventsScreen as default } from '@/features/staff-events/presentation/screens/StaffEventsScreen';
