export { ListChoicesScreen as default } from '@/features/subscriptions/presentation/screens/ListChoicesScreen';
