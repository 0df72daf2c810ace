import {
  createBlockSchema,
  createFoundItemSchema,
  createReportSchema,
  foundItemsQuerySchema,
  updateFoundItemSchema,
  type FoundItem,
} from '@gate-finder/common/api';
import {isExpired} from '../../src/model/items/feed';
import {createPage, getRow, listOwnRows, listVisibleItems} from './queries';
import {RouteError, type RouteHandlers, type ServerState} from './serverState';

function attachPhoto(state: ServerState, photoId: string): void {
  const photo = state.photosById.get(photoId);
  if (!photo || photo.isAttached) {
    throw new RouteError('photoNotFound');
  }
  photo.isAttached = true;
}

export function expireFoundItems(state: ServerState, now: string): void {
  for (const {item} of state.foundRows) {
    if (isExpired(item, Date.parse(now))) {
      item.status = 'removed';
    }
  }
}

export const foundRoutes: RouteHandlers = {
  'POST /photos': async ({state, body}) => {
    const [file] = (body as FormData).getAll('photo');
    const content = await (file as Blob).text();
    const photoId = crypto.randomUUID();
    state.photosById.set(photoId, {content, isAttached: false});
    return {photoId};
  },

  'GET /found': request => {
    const {state, userId, query} = request;
    const filter = foundItemsQuerySchema.parse(query);
    const items = filter.owner
      ? listOwnRows(state.foundRows, userId).map(({item}) => item)
      : listVisibleItems(request).filter(({status}) => status === 'waiting');
    const matchingItems = items.filter(item =>
      (['mosqueId', 'doorwayId', 'category'] as const).every(
        field => filter[field] === undefined || filter[field] === item[field],
      ),
    );
    return createPage(matchingItems, query);
  },

  'GET /found/:id': request => {
    const item = listVisibleItems(request).find(({id}) => id === request.id);
    if (!item) {
      throw new RouteError('notFound');
    }
    return item;
  },

  'POST /found': ({state, userId, body, now}) => {
    const {id = crypto.randomUUID(), ...fields} =
      createFoundItemSchema.parse(body);
    const storedRow = state.foundRows.find(({item}) => item.id === id);
    if (storedRow) {
      return storedRow.item;
    }
    attachPhoto(state, fields.photoId);
    const item: FoundItem = {
      ...fields,
      id,
      status: 'waiting',
      createdAt: now,
      isOwn: true,
    };
    state.foundRows.unshift({ownerId: userId, isDeleted: false, item});
    return item;
  },

  'PATCH /found/:id': ({state, userId, id, body}) => {
    const row = getRow(listOwnRows(state.foundRows, userId), id);
    if (row.item.status === 'removed') {
      throw new RouteError('itemRemoved');
    }
    const item = {...row.item, ...updateFoundItemSchema.parse(body)};
    if (item.photoId !== row.item.photoId) {
      attachPhoto(state, item.photoId);
    }
    row.item = item;
    return item;
  },

  'DELETE /found/:id': ({state, userId, id}) => {
    getRow(listOwnRows(state.foundRows, userId), id).isDeleted = true;
  },

  'POST /found/:id/reports': ({state, userId, id, body}) => {
    const {reason} = createReportSchema.parse(body);
    const foundItemId = getRow(state.foundRows, id).item.id;
    state.reports.push({userId, foundItemId, reason});
  },

  'POST /users/me/blocks': ({state, userId, body}) => {
    const {foundItemId} = createBlockSchema.parse(body);
    const posterId = getRow(state.foundRows, foundItemId).ownerId;
    state.blocks.push({userId, posterId});
  },
};
