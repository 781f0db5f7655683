export { GalleryScreen as default } from '@/feature/photos/GalleryScreen';
