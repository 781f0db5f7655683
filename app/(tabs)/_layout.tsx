export { MainTabs as default } from '@/feature/shell/MainTabs';
