export { PostEditorScreen as default } from '@/features/staff-posts/presentation/screens/PostEditorScreen';
