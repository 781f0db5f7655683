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
  account.photo = strFromU8(bytes, true);
  return { photoRemoteKey: `profile/${randomText(64, 16)}` };
}

export function getProfilePhoto(call: Call): RemotePhoto | null {
  const bytes = strToU8(signedIn(call).photo ?? '', true);
  const type = photoTypeOf(bytes);
  return type ? { bytes, type } : null;
}

export function removeProfilePhoto(call: Call): void {
  signedIn(call).photo = null;
}
