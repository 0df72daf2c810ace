import {
  createLostItemSchema,
  pageQuerySchema,
  updateLostItemSchema,
} from '@gate-finder/common/api';
import type {Express} from 'express';
import type {AppContext} from '../context';
import {sendPage} from '../http/pagination';
import {parseIdParameter, parseInput} from '../http/parseInput';
import {authenticateUser, authorizeWrite} from '../users/authentication';
import {listLostItems} from './readQueries';
import {createLostItem, deleteLostItem, updateLostItem} from './service';

export function addLostItemRoutes(app: Express, context: AppContext): void {
  const {pool, clock} = context;

  app.get('/lost', async (request, response) => {
    const userId = await authenticateUser(context, request);
    const query = parseInput(pageQuerySchema, request.query);
    sendPage(response, await listLostItems(pool, userId, query, clock.now()));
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
