export { PlanScreen as default } from '@/feature/plan/PlanScreen';
