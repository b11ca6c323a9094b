export { CalendarScreen as default } from '@/features/events/presentation/screens/CalendarScreen';
