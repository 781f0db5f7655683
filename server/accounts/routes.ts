import { Router } from 'express';
import { PROVIDERS } from '@/constants/api';
import * as wire from '@/schemas/api/accounts';
import { parse } from '../apiError';
import type { Context } from '../context';
import { installHashOf, languageOf } from '../http/caller';
import { answer, answerBearer, type BearerHandle, type Handle } from '../http/handlers';
import { describeAccount } from './accountRows';
import { cancelEmailChange, changeEmail, confirmEmail, resendConfirmation } from './addresses';
import { offerCode, resetPassword, signInWithCode } from './codeSignIn';
import { changePassword, signIn } from './passwords';
import { linkProvider, signInWithProvider, unlinkProvider } from './providerSignIn';
import { signUp } from './signUp';
import { signOut } from './tokens';

export function accountRoutes(context: Context): Router {
  const router = Router();
  const open = (path: string, handle: Handle): Router => router.post(path, answer(handle));
  const signedIn = (path: string, handle: BearerHandle): Router => router.post(path, answerBearer(context, handle));

  open('/auth/signup', (request) =>
    signUp(context, parse(wire.signUpRequest, request.body), languageOf(request), installHashOf(request))
  );
  open('/auth/login', (request) => signIn(context, parse(wire.signInRequest, request.body), installHashOf(request)));
  open('/auth/code', (request) => {
    const { email, purpose } = parse(wire.sendCodeRequest, request.body);
    return offerCode(context, email, purpose, languageOf(request));
  });
  open('/auth/code/login', (request) =>
    signInWithCode(context, parse(wire.codeSignInRequest, request.body), installHashOf(request))
  );
  open('/auth/reset', (request) =>
    resetPassword(context, parse(wire.resetPasswordRequest, request.body), installHashOf(request))
  );
  for (const provider of PROVIDERS) {
    open(`/auth/${provider}`, (request) =>
      signInWithProvider(context, provider, parse(wire.providerProof, request.body), installHashOf(request))
    );
  }

  signedIn('/auth/logout', (bearer) => signOut(context.db, bearer));
  signedIn('/auth/confirm', (bearer, { body }) => confirmEmail(context, bearer, parse(wire.confirmRequest, body).code));
  signedIn('/auth/confirm/resend', (bearer, request) => resendConfirmation(context, bearer, languageOf(request)));
  signedIn('/auth/email', (bearer, request) =>
    changeEmail(context, bearer, parse(wire.changeEmailRequest, request.body), languageOf(request))
  );
  signedIn('/auth/email/cancel', (bearer) => cancelEmailChange(context, bearer));
  signedIn('/auth/password', (bearer, { body }) =>
    changePassword(context, bearer, parse(wire.changePasswordRequest, body))
  );
  signedIn('/auth/link', (bearer, { body }) => {
    const { provider, ...proof } = parse(wire.linkRequest, body);
    return linkProvider(context, bearer, provider, proof);
  });
  signedIn('/auth/unlink', (bearer, { body }) =>
    unlinkProvider(context, bearer, parse(wire.unlinkRequest, body).provider)
  );

  return router.get(
    '/account',
    answerBearer(context, ({ accountId }) => describeAccount(context.db, accountId))
  );
}
