export { ChurchLayout as default } from '@/features/churches/presentation/screens/ChurchLayout';
