export { SetAsideScreen as default } from '@/feature/sync/SetAsideScreen';
