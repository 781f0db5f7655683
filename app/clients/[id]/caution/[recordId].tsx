export { CautionEditorScreen as default } from '@/feature/allergy/CautionEditorScreen';
