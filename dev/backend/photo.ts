import { strFromU8, strToU8 } from 'fflate';
import { API_LIMITS } from '@/constants/api';
import { type PhotoReply, type PhotoStanding, photoStandingRequest, photoTypeOf } from '@/schemas/api/media';
import type { RemotePhoto } from '@/services/ports/backendApi';
import { type Call, checked, refuse, signedIn } from './call';
import { type MemoryPhoto, randomText } from './state';
import { bookOf } from './sync';

const clientPhotos = (call: Call): Record<string, MemoryPhoto> => (bookOf(call).photos ??= {});
const find = (call: Call, id?: string): MemoryPhoto | null =>
  id ? (clientPhotos(call)[id] ?? null) : signedIn(call).photo;

function freeBytes(call: Call): number {
  return Object.values(clientPhotos(call)).reduce((free, { text }) => free - text.length, call.photoQuotaBytes);
}

export function putPhoto(call: Call, bytes: Uint8Array, id?: string): PhotoReply {
  const account = signedIn(call);
  const old = find(call, id);
  if (bytes.length > API_LIMITS.photoBytes) refuse('too_large');
  if (!photoTypeOf(bytes)) refuse('not_an_image');
  if (!account.confirmed) refuse('email_unconfirmed');
  const text = strFromU8(bytes, true);
  const photo = old?.text === text ? old : { key: `${id ? `photos/${id}` : 'profile'}/${randomText(64, 16)}`, text };
  if (id) {
    if (!bookOf(call).records.some((held) => held.table === 'photos' && held.id === id && held.data))
      refuse('not_found');
    if (bytes.length > freeBytes(call) + (old?.text.length ?? 0)) refuse('over_quota');
    clientPhotos(call)[id] = photo;
  } else account.photo = photo;
  return { photoRemoteKey: photo.key };
}

export function getPhoto(call: Call, id?: string): RemotePhoto | null {
  const photo = find(call, id);
  const bytes = strToU8(photo?.text ?? '', true);
  const type = photoTypeOf(bytes);
  return photo && type ? { bytes, type, key: photo.key } : null;
}

export function getPhotoStanding(call: Call, ids: string[]): PhotoStanding {
  return {
    freeBytes: freeBytes(call),
    held: checked(photoStandingRequest, { ids }).ids.filter((id) => find(call, id)),
  };
}

export function removeProfilePhoto(call: Call): void {
  signedIn(call).photo = null;
}
