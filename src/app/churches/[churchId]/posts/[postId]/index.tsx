export { PostDetailScreen as default } from '@/features/posts/presentation/screens/PostDetailScreen';
