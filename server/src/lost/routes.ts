import {
  createLostItemSchema,
  pageQuerySchema,
  updateLostItemSchema,
} from '@gate-finder/common/api';
import type {Express} from 'express';
import type {AppContext} from '../context';
import {sendPage} from '../http/pagination';
import {parseIdParameter, parseInput, parseQuery} from '../http/parseInput';
import {authorizeWrite, getTokenHash} from '../users/authentication';
import {listLostItems} from './readQueries';
import {createLostItem, deleteLostItem, updateLostItem} from './service';

export function addLostItemRoutes(app: Express, context: AppContext): void {
  const {pool, clock} = context;

  app.get('/lost', async (request, response) => {
    const tokenHash = getTokenHash(request);
    const query = parseQuery(pageQuerySchema, request);
    sendPage(
      response,
      await listLostItems(pool, tokenHash, query, clock.now()),
    );
  });

  app.post('/lost', async (request, response) => {
    const userId = await authorizeWrite(context, request);
    const input = parseInput(createLostItemSchema, request.body);
    const {item, isNew} = await createLostItem(context, userId, input);
    response.status(isNew ? 201 : 200).json(item);
  });

  app.patch('/lost/:id', async (request, response) => {
    const userId = await authorizeWrite(context, request);
    const id = parseIdParameter(request);
    const changes = parseInput(updateLostItemSchema, request.body);
    response.json(await updateLostItem(context, userId, id, changes));
  });

  app.delete('/lost/:id', async (request, response) => {
    const userId = await authorizeWrite(context, request);
    await deleteLostItem(context, userId, parseIdParameter(request));
    response.sendStatus(204);
  });
}
