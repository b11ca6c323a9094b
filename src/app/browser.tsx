export { BrowserScreen as default } from '@/features/browser/presentation/screens/BrowserScreen';
