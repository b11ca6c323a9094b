export { EventDetailScreen as default } from '@/features/events/presentation/screens/EventDetailScreen';
