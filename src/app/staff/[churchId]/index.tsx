export { DashboardScreen as default } from '@/features/staff/presentation/screens/DashboardScreen';
