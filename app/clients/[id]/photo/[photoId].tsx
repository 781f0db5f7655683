export { ViewerScreen as default } from '@/feature/photos/ViewerScreen';
