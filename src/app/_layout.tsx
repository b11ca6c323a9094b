export { RootLayout as default } from '@/features/shell/presentation/screens/RootLayout';
export { RecoveryScreen as ErrorBoundary } from '@/features/shell/presentation/screens/RecoveryScreen';
