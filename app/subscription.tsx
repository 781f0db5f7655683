export { SubscriptionScreen as default } from '@/feature/pro/Paywall';
