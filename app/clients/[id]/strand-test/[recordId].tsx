export { StrandTestEditorScreen as default } from '@/feature/strandTests/StrandTestEditorScreen';
