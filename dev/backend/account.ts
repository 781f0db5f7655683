import { PROVIDERS } from '@/constants/api';
import * as wire from '@/schemas/api/accounts';
import { type Call, checked, ownerOf, refuse, signedIn } from './call';
import { mailCode, spendCode } from './codes';
import { holdings } from './entitlements';
import { identify } from './signIn';
import type { MemoryAccount } from './state';

export function getAccount(call: Call): wire.Account {
  const { id, email, confirmed, pendingEmail, password, links } = signedIn(call);
  const providers = PROVIDERS.filter((provider) => links[provider]);
  return { userId: id, email, confirmed, pendingEmail, hasPassword: password !== null, providers };
}

function change(call: Call, changes: Partial<MemoryAccount>): wire.Account {
  Object.assign(signedIn(call), changes);
  return getAccount(call);
}

function requireFree(call: Call, email: string): void {
  const owner = ownerOf(call, email);
  if (owner && owner !== signedIn(call)) refuse('email_taken');
}

export function confirmEmail(call: Call, typed: string): wire.Account {
  const account = signedIn(call);
  const code = checked(wire.mailedCode, typed);
  const email = wire.addressToConfirm(account) ?? refuse('nothing_to_confirm');
  requireFree(call, email);
  spendCode(call, account, 'confirm', { email, code });
  return change(call, { email, confirmed: true, pendingEmail: null });
}

export function resendConfirmation(call: Call): void {
  const account = signedIn(call);
  mailCode(call, account, 'confirm', wire.addressToConfirm(account) ?? refuse('nothing_to_confirm'));
}

export function cancelEmailChange(call: Call): wire.Account {
  return change(call, { pendingEmail: null });
}

export function changeEmail(call: Call, request: wire.EmailAndPassword): wire.Account {
  const account = signedIn(call);
  const { email, password } = checked(wire.changeEmailRequest, request);
  if (password !== account.password) refuse(account.password ? 'wrong_password' : 'password_required');
  requireFree(call, email);
  if (account.confirmed && email === account.email) return cancelEmailChange(call);
  mailCode(call, account, 'confirm', email);
  return change(call, account.confirmed ? { pendingEmail: email } : { email });
}

export function changePassword(call: Call, request: wire.ChangePasswordRequest): wire.Account {
  const { password, tokens } = signedIn(call);
  const { currentPassword, newPassword } = checked(wire.changePasswordRequest, request);
  if (password && password !== currentPassword) refuse('wrong_password');
  return change(call, {
    password: newPassword,
    pendingEmail: null,
    tokens: tokens.filter((kept) => kept === call.token),
  });
}

export function link(call: Call, provider: wire.Provider, proof: wire.ProviderProof): wire.Account {
  const { id, links } = signedIn(call);
  const { account, subject } = identify(call, provider, proof);
  if (account && account.id !== id) refuse('provider_taken');
  if (!account && links[provider]) refuse('provider_already_linked');
  return change(call, { links: { ...links, [provider]: subject } });
}

export function unlink(call: Call, provider: wire.Provider): wire.Account {
  const { links } = signedIn(call);
  if (links[provider] && !wire.canUnlink(getAccount(call), provider)) refuse('last_sign_in_method');
  delete links[provider];
  return getAccount(call);
}

export function deleteAccount(call: Call): void {
  const [namedId, secret] = call.token?.split('.') ?? [];
  if (secret && !call.state.accounts.some((account) => account.id === namedId)) refuse('account_deleted');
  const { id } = signedIn(call);
  call.state.accounts = call.state.accounts.filter((account) => account.id !== id);
  for (const holding of holdings(call)) {
    if (holding.accountId === id) Object.assign(holding, { accountId: null, installs: [] });
  }
}
