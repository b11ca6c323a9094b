export { LinksEditorScreen as default } from '@/features/link-editor/presentation/screens/LinksEditorScreen';
