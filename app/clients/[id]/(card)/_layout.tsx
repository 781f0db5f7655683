export { CardLayout as default } from '@/feature/card/CardLayout';
