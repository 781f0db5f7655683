export { AnalyticsScreen as default } from '@/feature/analytics/AnalyticsScreen';
