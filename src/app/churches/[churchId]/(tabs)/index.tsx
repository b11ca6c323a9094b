export { NewsScreen as default } from '@/features/posts/presentation/screens/NewsScreen';
