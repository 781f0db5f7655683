import type {
  Account,
  ChangePasswordRequest,
  CodeSignInRequest,
  EmailAndPassword,
  Provider,
  ProviderProof,
  ResetPasswordRequest,
  SendCodeRequest,
  Session,
} from '@/schemas/api/accounts';
import type { Entitlement, StoreReceipt } from '@/schemas/api/entitlements';
import type { ApiErrorCode } from '@/schemas/api/errors';
import type { PhotoReply, PhotoStanding, PhotoType } from '@/schemas/api/media';
import type { PackedRecord, PullReply, PullRequest, PushReply } from '@/schemas/api/sync';

/** `unreachable`: no connection, a timeout, or an answer that is not the server's, such as a Wi-Fi login page. */
export type BackendErrorCode = ApiErrorCode | 'unreachable';

/** How every `BackendApi` call fails. Only `unauthorized` and `account_deleted` mean that the token is no good. */
export class BackendError extends Error {
  override readonly name = 'BackendError';

  constructor(
    readonly code: BackendErrorCode,
    readonly retryAfterSeconds?: number
  ) {
    super(code);
  }
}

export interface Credentials {
  token: string | null;
  installSecret: string;
  /** A language tag such as `en-GB`. Mail is written in it. */
  language: string;
}

export interface RemotePhoto {
  bytes: Uint8Array;
  type: PhotoType;
  /** The `photoRemoteKey` that its upload was answered with. */
  key: string;
}

export interface BackendApi {
  /** Also mails a code for `confirmEmail`. */
  signUp(request: EmailAndPassword): Promise<Session>;
  signIn(request: EmailAndPassword): Promise<Session>;
  /** Succeeds whether or not the address has an account. */
  sendCode(request: SendCodeRequest): Promise<void>;
  signInWithCode(request: CodeSignInRequest): Promise<Session>;
  /** Signs every other device out. */
  resetPassword(request: ResetPasswordRequest): Promise<Session>;
  /** Makes an account for an identity that has none. */
  signInWithProvider(provider: Provider, proof: ProviderProof): Promise<Session>;
  signOut(): Promise<void>;

  getAccount(): Promise<Account>;
  /** Confirms the sign-up address, or moves the account to its pending one. */
  confirmEmail(code: string): Promise<Account>;
  resendConfirmation(): Promise<void>;
  /** Replaces an unconfirmed address at once. A confirmed one stays until the new one is confirmed. */
  changeEmail(request: EmailAndPassword): Promise<Account>;
  cancelEmailChange(): Promise<Account>;
  /** Signs every other device out. An account without a password gives no `currentPassword`. */
  changePassword(request: ChangePasswordRequest): Promise<Account>;
  link(provider: Provider, proof: ProviderProof): Promise<Account>;
  unlink(provider: Provider): Promise<Account>;
  deleteAccount(): Promise<void>;

  /** Re-checks and lists the account's entitlements or, signed out, this install's. */
  getEntitlements(): Promise<Entitlement[]>;
  redeemPromoCode(code: string): Promise<Entitlement>;
  verifyReceipt(receipt: StoreReceipt): Promise<Entitlement>;

  /** The picture of a photo whose record has been pushed or, without an id, the profile photo. */
  putPhoto(bytes: Uint8Array, id?: string): Promise<PhotoReply>;
  getPhoto(id?: string): Promise<RemotePhoto | null>;
  getPhotoStanding(ids: string[]): Promise<PhotoStanding>;
  removeProfilePhoto(): Promise<void>;

  /** Safe to repeat. A batch over `SYNC_LIMITS.pageRecords` or `pushBytes` fails whole, as `too_large`. */
  push(records: PackedRecord[], since?: string, signal?: AbortSignal): Promise<PushReply>;
  /** Fails as `stale_cursor` after a restore of the server, and as `unreachable` once `signal` is aborted. */
  pull(request: PullRequest, signal?: AbortSignal): Promise<PullReply>;
}

/** What an entry point hands in. The credentials are read anew for each call. */
export type ConnectBackend = (credentials: () => Credentials | Promise<Credentials>) => BackendApi;
