import { daysAfter } from '@/helpers/calendarDay';
import type { CodePurpose, Provider } from '@/schemas/api/accounts';
import type { Head } from '@/server/sync/cursors';
import type { Arrival } from '@/server/sync/verdicts';
import type { DevMail } from './devRoutes';
import { type PromoTerms, SEEDED_PROMOS, TEST_LOGINS, TEST_PROMO_CODES } from './seeds';
import type { StandInPurchase } from './standInStore';

export type MemoryRecord = Arrival & { position: number; receivedAt: number };

export interface MemoryPhoto {
  key: string;
  /** A character for each byte. */
  text: string;
}

export interface MemoryBook extends Head {
  /** In order of position. */
  records: MemoryRecord[];
  photos?: Record<string, MemoryPhoto>;
}

export interface MemoryAccount {
  id: string;
  email: string | null;
  confirmed: boolean;
  pendingEmail: string | null;
  password: string | null;
  tokens: string[];
  /** The subject at each linked provider. */
  links: Partial<Record<Provider, string>>;
  codes: Partial<Record<CodePurpose, { address: string; code: string; attempts: number; expiresAt: number }>>;
  photo: MemoryPhoto | null;
  /** Made at the first sync. */
  book?: MemoryBook;
}

export interface Holding {
  accountId: string | null;
  installs: string[];
}

/** Plain JSON, so that it can be stored and handed back after a reload. */
export interface MemoryState {
  accounts: MemoryAccount[];
  /** `endsAt` is set when the code is redeemed. */
  promos: (PromoTerms & Holding & { endsAt: number | null })[];
  purchases: (Holding & { key: string; latest: StandInPurchase })[];
  /** Newest first. */
  mailbox: DevMail[];
}

export function randomText(length: number, radix: number): string {
  return Array.from({ length }, () => Math.floor(Math.random() * radix).toString(radix)).join('');
}

export function newAccount(details: Pick<MemoryAccount, 'email' | 'confirmed' | 'password'>): MemoryAccount {
  const id = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x+/g, (run) => randomText(run.length, 16));
  return { ...details, id, pendingEmail: null, tokens: [], links: {}, codes: {}, photo: null };
}

export function newPromo(terms: PromoTerms): MemoryState['promos'][number] {
  return { ...terms, accountId: null, installs: [], endsAt: null };
}

export function seededState(now: Date): MemoryState {
  const pro = newAccount({ ...TEST_LOGINS.pro, confirmed: true });
  return {
    accounts: [newAccount({ ...TEST_LOGINS.free, confirmed: true }), pro],
    promos: SEEDED_PROMOS.map(newPromo).map((promo) =>
      promo.code === TEST_PROMO_CODES.used
        ? { ...promo, accountId: pro.id, endsAt: daysAfter(now, promo.days).getTime() }
        : promo
    ),
    purchases: [],
    mailbox: [],
  };
}
