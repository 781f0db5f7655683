import { promisify } from 'node:util';
import { json, raw, type Request, Router } from 'express';
import { API_LIMITS, PHOTO_KEY_HEADER } from '@/constants/api';
import { photoStandingRequest } from '@/schemas/api/media';
import { recordId } from '@/schemas/api/sync';
import type { Bearer } from '../accounts/tokens';
import { parse } from '../apiError';
import type { Context } from '../context';
import { bearerOf, tokenHashOf } from '../http/caller';
import { answerBearer } from '../http/handlers';
import { prepareAdmission } from '../sync/access';
import { admitClientPhoto, clientPhotoName, photoStanding } from './clientPhotos';
import { getPhoto, type PhotoCheck, photoKey, putPhoto, removePhoto } from './photos';

const PROFILE = 'profile';
const PICTURES = [`/media/${PROFILE}`, '/media/photos/:id'];
const readBody = promisify(raw({ type: () => true, limit: API_LIMITS.photoBytes, inflate: false }));
const readJson = promisify(json({ limit: API_LIMITS.jsonBytes }));

export function mediaRoutes(context: Context): Router {
  const { db, photoQuotaBytes } = context;
  const admit = prepareAdmission(context);
  const router = Router();

  /** Apart from sync's count, so that no record waits for a picture. */
  async function counted(bearer: Bearer): Promise<Bearer> {
    await context.limits.photoRequestsPerAccount.spend(bearer.accountId);
    return bearer;
  }

  /** Whose picture a request is about, and which. A client's photo is for those who may sync. */
  async function placeOf(request: Request): Promise<{ bearer: Bearer; name: string; check?: PhotoCheck }> {
    if (!request.params.id) return { bearer: await bearerOf(context, request).then(counted), name: PROFILE };
    const bearer = await admit(tokenHashOf(request)).then(counted);
    const id = parse(recordId, request.params.id);
    return { bearer, name: clientPhotoName(id), check: admitClientPhoto(bearer.accountId, id, photoQuotaBytes) };
  }

  for (const path of PICTURES) {
    router
      .route(path)
      .put(async (request, response) => {
        // The token comes first, so that a stranger's megabytes are never held in memory.
        const { bearer, name, check } = await placeOf(request);
        await readBody(request, response);
        response.json(await putPhoto(db, bearer, name, request.body ?? Buffer.alloc(0), check));
      })
      .get(async (request, response) => {
        const { bearer, name } = await placeOf(request);
        const { type, bytes } = await getPhoto(db, bearer, name);
        response.type(type).set(PHOTO_KEY_HEADER, photoKey(name, bytes)).send(bytes);
      });
  }

  return router
    .delete(
      `/media/${PROFILE}`,
      answerBearer(context, async (bearer) => removePhoto(db, await counted(bearer), PROFILE))
    )
    .post('/media/standing', async (request, response) => {
      const { accountId } = await admit(tokenHashOf(request)).then(counted);
      await readJson(request, response);
      response.json(await photoStanding(db, accountId, parse(photoStandingRequest, request.body).ids, photoQuotaBytes));
    });
}
