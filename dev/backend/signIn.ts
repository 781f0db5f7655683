import * as wire from '@/schemas/api/accounts';
import { type Call, checked, ownerOf, refuse, signedIn } from './call';
import { mailCode, spendCode } from './codes';
import { holdings } from './entitlements';
import { readStandInProof, type StandInIdentity } from './standInProviders';
import { type MemoryAccount, newAccount, randomText } from './state';

function openSession(call: Call, account: MemoryAccount): wire.Session {
  const token = `${account.id}.${randomText(43, 36)}`;
  account.tokens.push(token);
  for (const holding of holdings(call)) {
    if (holding.installs.includes(call.installSecret)) holding.accountId ??= account.id;
  }
  return { token, userId: account.id };
}

/** The account of whoever read the code. A first proof of the address drops what was set up before it. */
function proveAddress(call: Call, purpose: wire.CodePurpose, typed: wire.CodeSignInRequest): MemoryAccount {
  const account = ownerOf(call, typed.email) ?? refuse('wrong_code');
  spendCode(call, account, purpose, typed);
  if (account.confirmed) return account;
  for (const holding of holdings(call)) {
    if (holding.accountId === account.id) holding.accountId = null;
  }
  return Object.assign(account, { confirmed: true, password: null, tokens: [], links: {} });
}

export function signUp(call: Call, request: wire.EmailAndPassword): wire.Session {
  const { email, password } = checked(wire.signUpRequest, request);
  if (ownerOf(call, email)) refuse('email_taken');
  const account = newAccount({ email, password, confirmed: false });
  call.state.accounts.push(account);
  mailCode(call, account, 'confirm', email);
  return openSession(call, account);
}

export function signIn(call: Call, request: wire.EmailAndPassword): wire.Session {
  const { email, password } = checked(wire.signInRequest, request);
  const account = ownerOf(call, email);
  return account?.password === password ? openSession(call, account) : refuse('wrong_credentials');
}

export function sendCode(call: Call, request: wire.SendCodeRequest): void {
  const { email, purpose } = checked(wire.sendCodeRequest, request);
  const account = ownerOf(call, email);
  if (account) mailCode(call, account, purpose, email);
}

export function signInWithCode(call: Call, request: wire.CodeSignInRequest): wire.Session {
  return openSession(call, proveAddress(call, 'signIn', checked(wire.codeSignInRequest, request)));
}

export function resetPassword(call: Call, request: wire.ResetPasswordRequest): wire.Session {
  const { password, ...typed } = checked(wire.resetPasswordRequest, request);
  const account = proveAddress(call, 'reset', typed);
  return openSession(call, Object.assign(account, { password, pendingEmail: null, tokens: [] }));
}

export function identify(
  call: Call,
  provider: wire.Provider,
  proof: wire.ProviderProof
): StandInIdentity & { account?: MemoryAccount } {
  const who = readStandInProof(provider, checked(wire.providerProof, proof)) ?? refuse('provider_token_invalid');
  return { ...who, account: call.state.accounts.find(({ links }) => links[provider] === who.subject) };
}

export function signInWithProvider(call: Call, provider: wire.Provider, proof: wire.ProviderProof): wire.Session {
  const { account, email, subject } = identify(call, provider, proof);
  if (account) return openSession(call, account);
  if (email && ownerOf(call, email)) refuse('link_required');
  const made = { ...newAccount({ email, password: null, confirmed: true }), links: { [provider]: subject } };
  call.state.accounts.push(made);
  return openSession(call, made);
}

export function signOut(call: Call): void {
  const account = signedIn(call);
  account.tokens = account.tokens.filter((token) => token !== call.token);
}
