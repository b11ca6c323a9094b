export { MyChurchesScreen as default } from '@/features/subscriptions/presentation/screens/MyChurchesScreen';
