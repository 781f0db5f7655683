import { MEGABYTE } from './limits';

/** Lengths are in characters. */
export const API_LIMITS = {
  password: { min: 8, max: 256 },
  promoCode: { min: 4, max: 32 },
  installSecret: { min: 32, max: 128 },
  nonce: { min: 16, max: 256 },
  providerToken: 8192,
  receipt: 32_768,
  jsonBytes: 64 * 1024,
  photoBytes: 5 * MEGABYTE,
  /** How many photos one request may ask about. */
  photoIds: 400,
} as const;

/** The room for one account's photos of clients, unless the server is set otherwise. */
export const PHOTO_QUOTA_MB = 2048;

export const MAILED_CODE = { digits: 6, minutes: 15, attempts: 5 } as const;

export const PROVIDERS = ['google', 'apple'] as const;
export const STORES = ['apple', 'google'] as const;

/** The `productId` of an entitlement that came from a promo code. */
export const PROMO_PRODUCT_ID = 'promo';

export const INSTALL_SECRET_HEADER = 'X-Install-Secret';
/** Not an ETag, which a proxy may rewrite. */
export const PHOTO_KEY_HEADER = 'x-photo-key';

/** The server gives up on mail, a store or a provider well before the app gives up on the server. */
export const API_TIMEOUT_MS = { outsideService: 8_000, request: 25_000, photo: 90_000, page: 90_000 } as const;
