export { AdviceEditorScreen as default } from '@/feature/care/AdviceEditorScreen';
