export { AllergyTestEditorScreen as default } from '@/feature/allergy/AllergyTestEditorScreen';
