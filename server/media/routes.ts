import { promisify } from 'node:util';
import { raw, Router } from 'express';
import { API_LIMITS, PHOTO_KEY_HEADER } from '@/constants/api';
import type { Context } from '../context';
import { bearerOf } from '../http/caller';
import { answerBearer } from '../http/handlers';
import { getPhoto, photoKey, putPhoto, removePhoto } from './photos';

const PROFILE = 'profile';
const readBody = promisify(raw({ type: () => true, limit: API_LIMITS.photoBytes, inflate: false }));

export function mediaRoutes(context: Context): Router {
  const { db } = context;
  const router = Router();
  router
    .route(`/media/${PROFILE}`)
    .put(async (request, response) => {
      // The token comes first, so that a stranger's megabytes are never held in memory.
      const bearer = await bearerOf(context, request);
      await readBody(request, response);
      response.json(await putPhoto(db, bearer, PROFILE, request.body ?? Buffer.alloc(0)));
    })
    .get(async (request, response) => {
      const { type, bytes } = await getPhoto(db, await bearerOf(context, request), PROFILE);
      response.type(type).set(PHOTO_KEY_HEADER, photoKey(PROFILE, bytes)).send(bytes);
    })
    .delete(answerBearer(context, (bearer) => removePhoto(db, bearer, PROFILE)));
  return router;
}
