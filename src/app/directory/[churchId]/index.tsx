export { ChurchPreviewScreen as default } from '@/features/churches/presentation/screens/ChurchPreviewScreen';
