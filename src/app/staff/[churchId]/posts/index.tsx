export { StaffPostsScreen as default } from '@/features/staff-posts/presentation/screens/StaffPostsScreen';
