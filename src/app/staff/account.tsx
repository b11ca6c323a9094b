export { AccountScreen as default } from '@/features/auth/presentation/screens/AccountScreen';
