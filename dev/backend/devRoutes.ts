export interface DevMail {
  to: string;
  subject: string;
  code: string;
  sentAt: string;
}

/** What the dev server adds to the API. */
export const DEV_ROUTES = {
  /** GET, with an optional `?to=`: `DevMail[]`, newest first. */
  mail: '/dev/mail',
  /** PUT `{ offsetMs }`: how far the server's clock is ahead of the real one. */
  clock: '/dev/clock',
  /** POST `{ days }`: `{ code }`, a new promo code. */
  promo: '/dev/promo',
};
