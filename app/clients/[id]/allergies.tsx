export { AllergiesScreen as default } from '@/feature/allergy/AllergiesScreen';
