export { ConfirmEmailScreen as default } from '@/feature/account/ConfirmEmailScreen';
