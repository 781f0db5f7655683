export { ImportScreen as default } from '@/feature/import/ImportScreen';
