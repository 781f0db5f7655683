export { CareScreen as default } from '@/feature/care/CareScreen';
