export const TEST_PASSWORD = 'tintkeep-dev';

/** Confirmed accounts that both dev backends start with. */
export const TEST_LOGINS = {
  free: { email: 'free@tintkeep.test', password: TEST_PASSWORD },
  pro: { email: 'pro@tintkeep.test', password: TEST_PASSWORD },
};

export const TEST_PROMO_CODES = { valid: 'PRO30DAYS', used: 'USEDCODE', expired: 'EXPIREDCODE' };

export interface PromoTerms {
  code: string;
  days: number;
  expiresAt: number | null;
}

/** The used code is the one that the Pro login redeems when it is seeded. */
export const SEEDED_PROMOS: PromoTerms[] = [
  { code: TEST_PROMO_CODES.valid, days: 30, expiresAt: null },
  { code: TEST_PROMO_CODES.used, days: 365, expiresAt: null },
  { code: TEST_PROMO_CODES.expired, days: 30, expiresAt: Date.UTC(2020, 0, 1) },
];
