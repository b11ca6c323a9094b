export { ContactScreen as default } from '@/features/contact/presentation/screens/ContactScreen';
