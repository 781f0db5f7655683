import { router } from 'expo-router';

export function openGallery(clientId: string): void {
  router.navigate(`/clients/${clientId}/photos`);
}

export function openViewer(clientId: string, photoId: string): void {
  router.navigate(`/clients/${clientId}/photo/${photoId}`);
}
