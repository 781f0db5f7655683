export { SignInMethodsScreen as default } from '@/feature/account/SignInMethodsScreen';
