export { LaunchScreen as default } from '@/features/churches/presentation/screens/LaunchScreen';
