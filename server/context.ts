import type { Logger } from 'pino';
import type { Provider } from '@/schemas/api/accounts';
import type { StoreName } from '@/schemas/api/entitlements';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { IdentityProvider } from './providers/identityProvider';
import type { Limiters } from './rateLimits';
import type { Store } from './stores/store';
import type { WaitingRoom } from './sync/waitingRoom';

/** What an entry point hands in. A store or provider that is left out answers `not_configured`. */
export interface Adapters {
  mailer: Mailer;
  now: () => Date;
  providers: Partial<Record<Provider, IdentityProvider>>;
  stores: Partial<Record<StoreName, Store>>;
}

export interface Context extends Adapters {
  db: Database;
  limits: Limiters;
  log: Logger;
  photoQuotaBytes: number;
  recordQuotaBytes: number;
  waiting: WaitingRoom;
}
