export { MergeScreen as default } from '@/feature/clients/MergeScreen';
