export { StaffChurchLayout as default } from '@/features/staff/presentation/screens/StaffChurchLayout';
