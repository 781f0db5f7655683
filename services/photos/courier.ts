import type { PhotoReply } from '@/schemas/api/media';
import type { Membership } from '../membership';
import type { RemotePhoto } from '../ports/backendApi';
import type { Photos } from '../ports/device';

/** Carries one picture between this device and the account. Without an id it is the profile's. */
export interface Courier {
  send(path: string, id?: string): Promise<PhotoReply>;
  fetch(id?: string): Promise<RemotePhoto | null>;
}

export function courierOf(membership: Membership, photos: Photos): Courier {
  return {
    send: (path, id) => membership.call(async (api) => api.putPhoto(await photos.read(path), id)),
    fetch: (id) => membership.call((api) => api.getPhoto(id)),
  };
}
