import { type Request, Router } from 'express';
import { redeemRequest, storeReceipt } from '@/schemas/api/entitlements';
import { parse } from '../apiError';
import type { Context } from '../context';
import { bearerOf, installHashOf, networkOf } from '../http/caller';
import { answer, type Handle } from '../http/handlers';
import type { Holder } from './entitlementRows';
import { redeemPromoCode } from './promoCodes';
import { checkEntitlements, verifyReceipt } from './purchases';

export function entitlementRoutes(context: Context): Router {
  /** A bad token is refused, not ignored, or a purchase would quietly miss the account that it was meant for. */
  async function holderOf(request: Request): Promise<Holder> {
    const installHash = installHashOf(request);
    if (installHash && !request.get('Authorization')) return { installHash };
    return { ...(await bearerOf(context, request)), installHash };
  }

  const list: Handle = async (request) => ({ entitlements: await checkEntitlements(context, await holderOf(request)) });

  const redeem: Handle = async (request) => {
    const holder = await holderOf(request);
    const { code } = parse(redeemRequest, request.body);
    return context.limits.wrongPromosPerNetwork.guard(networkOf(request), () => redeemPromoCode(context, holder, code));
  };

  const verify: Handle = async (request) =>
    verifyReceipt(context, await holderOf(request), parse(storeReceipt, request.body));

  return Router()
    .get('/entitlements', answer(list))
    .post('/entitlements/redeem', answer(redeem))
    .post('/entitlements/verify', answer(verify));
}
