import {rm} from 'node:fs/promises';
import type {Express} from 'express';
import {z} from 'zod';
import type {AppContext} from '../context';
import {createNotFoundError} from '../http/ApiError';
import {parseIdParameter, parseQuery} from '../http/parseInput';
import {authorizePublicWrite} from '../users/authentication';
import {encodePhoto} from './encodePhoto';
import {PHOTO_SIZES} from './photoStore';
import {isPhotoAvailable} from './queries';
import {receiveUpload} from './receiveUpload';
import {savePhoto} from './service';

const photoQuerySchema = z.object({size: z.enum(PHOTO_SIZES).default('full')});

/** Private, because a shared cache would keep serving a removed photo. */
const PHOTO_CACHE_CONTROL = 'private, max-age=86400, immutable';

export function addPhotoRoutes(app: Express, context: AppContext): void {
  const {pool, photoStore, clock} = context;

  app.post('/photos', async (request, response) => {
    const userId = await authorizePublicWrite(context, request);
    const uploadPath = await receiveUpload(request, response);
    const photo = await encodePhoto(uploadPath).finally(() =>
      rm(uploadPath, {force: true}),
    );
    const photoId = await savePhoto(context, userId, photo);
    response.status(201).json({photoId});
  });

  app.get('/photos/:id', async (request, response) => {
    const id = parseIdParameter(request);
    const {size} = parseQuery(photoQuerySchema, request);
    const isAvailable = await isPhotoAvailable(pool, id, clock.now());
    const jpeg = isAvailable && (await photoStore.readPhoto(id, size));
    if (!jpeg) {
      throw createNotFoundError('Photo', id);
    }
    // The content of a photo's URL never changes, so any constant is its ETag.
    response.set({'Cache-Control': PHOTO_CACHE_CONTROL, ETag: `"${size}"`});
    response.type('jpeg').send(jpeg);
  });
}
