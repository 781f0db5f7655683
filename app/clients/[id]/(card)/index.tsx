export { OverviewScreen as default } from '@/feature/card/OverviewScreen';
