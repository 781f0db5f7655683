import { type AxiosRequestConfig, type AxiosResponse, create } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { z } from 'zod';
import { API_LIMITS, API_TIMEOUT_MS, INSTALL_SECRET_HEADER, PHOTO_KEY_HEADER } from '@/constants/api';
import { GZIP } from '@/constants/sync';
import { accountReply, sessionReply } from '@/schemas/api/accounts';
import { entitlement, entitlementsReply } from '@/schemas/api/entitlements';
import { errorReply } from '@/schemas/api/errors';
import { photoReply, photoStandingReply, photoTypeOf } from '@/schemas/api/media';
import { pullReply, pushReply, recordsText } from '@/schemas/api/sync';
import { BackendError, type ConnectBackend } from '@/services/ports/backendApi';

type Reply = AxiosResponse<ArrayBuffer>;

const PROFILE_PHOTO = '/media/profile';
const SLOWEST_BYTES_PER_MS = 1;
const noContent = z.undefined();

const photoAt = (id?: string): AxiosRequestConfig => ({
  url: id ? `/media/photos/${id}` : PROFILE_PHOTO,
  timeout: API_TIMEOUT_MS.photo,
});

/** A body of any other shape was written by something on the way, such as a proxy or a Wi-Fi login page. */
function read<T>(schema: z.ZodType<T>, reply: Reply): T {
  try {
    return schema.parse(reply.status === 204 ? undefined : JSON.parse(new TextDecoder().decode(reply.data)));
  } catch {
    throw new BackendError('unreachable');
  }
}

/** Given a view, axios sends the whole buffer behind it. Android refuses a body without a type. */
function binaryBody(bytes: Uint8Array, type: string): AxiosRequestConfig {
  return { data: new Uint8Array(bytes).buffer, headers: { 'Content-Type': type } };
}

function jsonBody(text: string): AxiosRequestConfig {
  const bytes = strToU8(text);
  if (text.length < GZIP.fromLength) return binaryBody(bytes, 'application/json');
  return binaryBody(gzipSync(bytes, { level: GZIP.level }), GZIP.type);
}

export function httpBackend(baseURL: string, timeout: number = API_TIMEOUT_MS.request): ConnectBackend {
  const http = create({ baseURL, timeout, responseType: 'arraybuffer', validateStatus: null, withCredentials: false });

  return (credentials) => {
    async function send(request: AxiosRequestConfig): Promise<Reply> {
      const { token, installSecret, language } = await credentials();
      const headers = {
        ...request.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
        [INSTALL_SECRET_HEADER]: installSecret,
        'Accept-Language': language,
      };
      const reply = await http.request<ArrayBuffer>({ ...request, headers }).catch(() => {
        throw new BackendError('unreachable');
      });
      if (reply.status >= 200 && reply.status < 300) return reply;
      const { error, retryAfterSeconds } = read(errorReply, reply);
      throw new BackendError(error, retryAfterSeconds);
    }

    async function call<T>(schema: z.ZodType<T>, method: string, url: string, data?: object): Promise<T> {
      return read(schema, await send({ method, url, data }));
    }

    return {
      signUp: (request) => call(sessionReply, 'POST', '/auth/signup', request),
      signIn: (request) => call(sessionReply, 'POST', '/auth/login', request),
      sendCode: (request) => call(noContent, 'POST', '/auth/code', request),
      signInWithCode: (request) => call(sessionReply, 'POST', '/auth/code/login', request),
      resetPassword: (request) => call(sessionReply, 'POST', '/auth/reset', request),
      signInWithProvider: (provider, proof) => call(sessionReply, 'POST', `/auth/${provider}`, proof),
      signOut: () => call(noContent, 'POST', '/auth/logout'),

      getAccount: () => call(accountReply, 'GET', '/account'),
      confirmEmail: (code) => call(accountReply, 'POST', '/auth/confirm', { code }),
      resendConfirmation: () => call(noContent, 'POST', '/auth/confirm/resend'),
      changeEmail: (request) => call(accountReply, 'POST', '/auth/email', request),
      cancelEmailChange: () => call(accountReply, 'POST', '/auth/email/cancel'),
      changePassword: (request) => call(accountReply, 'POST', '/auth/password', request),
      link: (provider, proof) => call(accountReply, 'POST', '/auth/link', { ...proof, provider }),
      unlink: (provider) => call(accountReply, 'POST', '/auth/unlink', { provider }),
      deleteAccount: () => call(noContent, 'DELETE', '/account'),

      getEntitlements: async () => (await call(entitlementsReply, 'GET', '/entitlements')).entitlements,
      redeemPromoCode: (code) => call(entitlement, 'POST', '/entitlements/redeem', { code }),
      verifyReceipt: (receipt) => call(entitlement, 'POST', '/entitlements/verify', receipt),

      async putPhoto(bytes, id) {
        if (bytes.length > API_LIMITS.photoBytes) throw new BackendError('too_large');
        const body = binaryBody(bytes, 'application/octet-stream');
        return read(photoReply, await send({ ...photoAt(id), method: 'PUT', ...body }));
      },
      async getPhoto(id) {
        try {
          const { data, headers } = await send(photoAt(id));
          const bytes = new Uint8Array(data);
          const type = photoTypeOf(bytes);
          const key = headers[PHOTO_KEY_HEADER];
          if (!type || typeof key !== 'string') throw new BackendError('unreachable');
          return { bytes, type, key };
        } catch (error) {
          if (error instanceof BackendError && error.code === 'not_found') return null;
          throw error;
        }
      },
      getPhotoStanding: (ids) => call(photoStandingReply, 'POST', '/media/standing', { ids }),
      removeProfilePhoto: () => call(noContent, 'DELETE', PROFILE_PHOTO),

      // A page must get through on the weakest signal that works at all, or it would be tried again for ever.
      async push(records, since, signal) {
        const body = jsonBody(recordsText(records, { since }));
        const patience = timeout + body.data.byteLength / SLOWEST_BYTES_PER_MS;
        return read(pushReply, await send({ method: 'POST', url: '/sync/push', ...body, signal, timeout: patience }));
      },
      async pull({ since, wait }, signal) {
        const patience = wait ? timeout + wait * 1000 : API_TIMEOUT_MS.page;
        return read(pullReply, await send({ url: '/sync/pull', params: { since, wait }, signal, timeout: patience }));
      },
    };
  };
}
