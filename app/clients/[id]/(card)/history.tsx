export { HistoryScreen as default } from '@/feature/visits/HistoryScreen';
