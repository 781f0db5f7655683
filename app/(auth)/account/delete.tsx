export { DeleteAccountScreen as default } from '@/feature/account/DeleteAccountScreen';
