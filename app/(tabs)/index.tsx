export { ClientListScreen as default } from '@/feature/clients/ClientListScreen';
