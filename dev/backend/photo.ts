import { strFromU8, strToU8 } from 'fflate';
import { API_LIMITS } from '@/constants/api';
import { type PhotoReply, photoTypeOf } from '@/schemas/api/media';
import type { RemotePhoto } from '@/services/ports/backendApi';
import { type Call, refuse, signedIn } from './call';
import { randomText } from './state';

export function putProfilePhoto(call: Call, bytes: Uint8Array): PhotoReply {
  const account = signedIn(call);
  if (bytes.length > API_LIMITS.photoBytes) refuse('too_large');
  if (!photoTypeOf(bytes)) refuse('not_an_image');
  if (!account.confirmed) refuse('email_unconfirmed');
  const text = strFromU8(bytes, true);
  if (account.photo?.text !== text) account.photo = { key: `profile/${randomText(64, 16)}`, text };
  return { photoRemoteKey: account.photo.key };
}

export function getProfilePhoto(call: Call): RemotePhoto | null {
  const { photo } = signedIn(call);
  const bytes = strToU8(photo?.text ?? '', true);
  const type = photoTypeOf(bytes);
  return photo && type ? { bytes, type, key: photo.key } : null;
}

export function removeProfilePhoto(call: Call): void {
  signedIn(call).photo = null;
}
