export { AttachmentViewerScreen as default } from '@/features/attachments/presentation/screens/AttachmentViewerScreen';
