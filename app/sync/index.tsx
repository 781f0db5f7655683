export { SyncScreen as default } from '@/feature/sync/SyncScreen';
