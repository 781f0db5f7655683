export { ProfileScreen as default } from '@/feature/profile/ProfileScreen';
