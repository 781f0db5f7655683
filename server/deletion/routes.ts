import { type Request, type RequestHandler, type Response, Router, urlencoded } from 'express';
import { z } from 'zod';
import { API_LIMITS } from '@/constants/api';
import { accountEmail, codeSignInRequest } from '@/schemas/api/accounts';
import { offerCode } from '../accounts/codeSignIn';
import { parse } from '../apiError';
import type { Context } from '../context';
import { languageOf, limitNetwork, tokenOf } from '../http/caller';
import { onFailure } from '../http/failures';
import { answer } from '../http/handlers';
import { LANGUAGES } from '../texts';
import { deleteAccountByCode, deleteOwnAccount } from './deleteAccount';
import { type DeletionPage, renderDeletionPage } from './page';

const PAGE = '/delete-account';
const typedForm = z.object({ email: z.string(), code: z.string().optional() }).catch({ email: '' });

function pageLanguage(request: Request): string {
  return LANGUAGES.find((language) => language === request.query.lang) ?? languageOf(request);
}

function show(request: Request, response: Response, page: DeletionPage): void {
  response.send(renderDeletionPage(pageLanguage(request), page));
}

export function deletionRoutes(context: Context): Router {
  const submit: RequestHandler = async (request, response) => {
    const form = typedForm.parse(request.body);
    if (form.code === undefined) {
      const email = parse(accountEmail, form.email);
      await offerCode(context, email, 'delete', pageLanguage(request));
      show(request, response, { step: 'code', email });
    } else {
      await deleteAccountByCode(context, parse(codeSignInRequest, form));
      show(request, response, { step: 'done' });
    }
  };

  const showProblem = onFailure(context.log, ({ error }, request, response) => {
    const { email, code } = typedForm.parse(request.body);
    const step = code === undefined || error === 'invalid_email' ? 'email' : 'code';
    show(request, response, { step, email, problem: error });
  });

  return Router()
    .delete(
      '/account',
      answer((request) => deleteOwnAccount(context, tokenOf(request)))
    )
    .get(PAGE, (request, response) => show(request, response, { step: 'email' }))
    .post(PAGE, urlencoded({ limit: API_LIMITS.jsonBytes }), limitNetwork(context), submit, showProblem);
}
