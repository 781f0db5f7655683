export { ExportScreen as default } from '@/feature/export/ExportScreen';
