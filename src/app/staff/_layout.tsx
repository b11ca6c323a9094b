export { StaffLayout as default } from '@/features/staff/presentation/screens/StaffLayout';
