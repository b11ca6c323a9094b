export { LinksScreen as default } from '@/features/links/presentation/screens/LinksScreen';
