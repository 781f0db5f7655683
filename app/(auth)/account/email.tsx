export { ChangeEmailScreen as default } from '@/feature/account/ChangeEmailScreen';
