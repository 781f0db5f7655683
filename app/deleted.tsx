export { DeletedScreen as default } from '@/feature/deleted/DeletedScreen';
