export { EditorsScreen as default } from '@/features/editors/presentation/screens/EditorsScreen';
