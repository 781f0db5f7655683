export { SignInScreen as default } from '@/feature/account/SignInScreen';
