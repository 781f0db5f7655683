export { VersionsScreen as default } from '@/feature/sync/VersionsScreen';
