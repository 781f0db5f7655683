export { RecoveredScreen as default } from '@/feature/sync/RecoveredScreen';
