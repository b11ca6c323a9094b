export { ChurchProfileScreen as default } from '@/features/church-profile/presentation/screens/ChurchProfileScreen';
