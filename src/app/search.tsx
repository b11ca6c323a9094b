export { ChurchSearchScreen as default } from '@/features/churches/presentation/screens/ChurchSearchScreen';
