export { ChangePasswordScreen as default } from '@/feature/account/ChangePasswordScreen';
