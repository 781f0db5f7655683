export { MoreScreen as default } from '@/feature/more/MoreScreen';
