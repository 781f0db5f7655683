export { NewClientScreen as default } from '@/feature/clients/ClientFormScreen';
