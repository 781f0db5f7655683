export { EditClientScreen as default } from '@/feature/clients/ClientFormScreen';
