export { StaffEntryScreen as default } from '@/features/staff/presentation/screens/StaffEntryScreen';
