export { RequestChurchScreen as default } from '@/features/church-requests/presentation/screens/RequestChurchScreen';
