export { StrandTestsScreen as default } from '@/feature/strandTests/StrandTestsScreen';
