import type { Provider, ProviderProof } from '@/schemas/api/accounts';
import type { ConnectBackend } from './backendApi';
import type { Billing } from './billing';

export type SecretName = 'token' | 'installSecret';

export interface Secrets {
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

export interface Reminders {
  /** Withdraws the notifications that are waiting, and schedules these. All of the times are in the future. */
  replace(times: Date[], text: { title: string; body: string }): Promise<void>;
  /** Tells of each tap on a notification, also one that launched the app. Gives the function that stops listening. */
  onTap(listener: () => void): () => void;
}

/** Shows a provider's own sign-in sheet, and gives nothing when it is cancelled. */
export type AskProvider = () => Promise<ProviderProof | undefined>;

/** What accounts and Pro need. A build may lack a server, a store or a provider, and the screens then say so. */
export interface Online {
  backend?: ConnectBackend;
  billing?: Billing;
  providers: Partial<Record<Provider, AskProvider>>;
  secrets: Secrets;
  reminders: Reminders;
  offersPromoCodes: boolean;
  /** The store's page for managing subscriptions. */
  subscriptionsUrl: string;
  /** Gives the function that stops listening. */
  onReconnect(listener: () => void): () => void;
}
