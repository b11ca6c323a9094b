export { ChurchHomeLayout as default } from '@/features/home/presentation/screens/ChurchHomeLayout';
