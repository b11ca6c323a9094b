export { CustomAppScreen as default } from '@/features/custom-app/presentation/screens/CustomAppScreen';
