export { ListsEditorScreen as default } from '@/features/lists/presentation/screens/ListsEditorScreen';
