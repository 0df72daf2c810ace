import {
  createFoundItemSchema,
  foundItemsQuerySchema,
  updateFoundItemSchema,
} from '@gate-finder/common/api';
import type {Express} from 'express';
import type {AppContext} from '../context';
import {resolveDoorwayId} from '../doorways';
import {createNotFoundError} from '../http/ApiError';
import {sendPage} from '../http/pagination';
import {parseIdParameter, parseInput, parseQuery} from '../http/parseInput';
import {
  authorizePublicWrite,
  authorizeWrite,
  getTokenHash,
} from '../users/authentication';
import {findVisibleFoundItemJson, listFoundItems} from './readQueries';
import {createFoundItem, deleteFoundItem, updateFoundItem} from './service';

export function addFoundItemRoutes(app: Express, context: AppContext): void {
  const {pool, clock} = context;

  app.get('/found', async (request, response) => {
    const tokenHash = getTokenHash(request);
    const query = parseQuery(foundItemsQuerySchema, request);
    if (query.doorwayId) {
      query.doorwayId = resolveDoorwayId(query.doorwayId, query.mosqueId);
    }
    sendPage(
      response,
      await listFoundItems(pool, tokenHash, query, clock.now()),
    );
  });

  app.get('/found/:id', async (request, response) => {
    const tokenHash = getTokenHash(request);
    const id = parseIdParameter(request);
    const itemJson = await findVisibleFoundItemJson(
      pool,
      tokenHash,
      id,
      clock.now(),
    );
    if (!itemJson) {
      throw createNotFoundError('Found item', id);
    }
    response.type('json').send(itemJson);
  });

  app.post('/found', async (request, response) => {
    const userId = await authorizePublicWrite(context, request);
    const input = parseInput(createFoundItemSchema, request.body);
    const {item, isNew} = await createFoundItem(context, userId, input);
    response.status(isNew ? 201 : 200).json(item);
  });

  app.patch('/found/:id', async (request, response) => {
    const userId = await authorizePublicWrite(context, request);
    const id = parseIdParameter(request);
    const changes = parseInput(updateFoundItemSchema, request.body);
    response.json(await updateFoundItem(context, userId, id, changes));
  });

  app.delete('/found/:id', async (request, response) => {
    const userId = await authorizeWrite(context, request);
    await deleteFoundItem(context, userId, parseIdParameter(request));
    response.sendStatus(204);
  });
}
