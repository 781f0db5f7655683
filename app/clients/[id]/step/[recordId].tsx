export { StepEditorScreen as default } from '@/feature/plan/StepEditorScreen';
