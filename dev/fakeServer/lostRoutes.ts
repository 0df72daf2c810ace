import {
  alertsQuerySchema,
  createLostItemSchema,
  updateLostItemSchema,
  type LostItem,
} from '@gate-finder/common/api';
import {syncAlerts} from './matching';
import {createPage, getRow, listOwnRows, listVisibleAlerts} from './queries';
import {RouteError, type RouteHandlers, type RouteRequest} from './serverState';

const POLL_OVERLAP_MS = 60_000;

function assertEntitlement({state, userId}: RouteRequest): void {
  if (![...state.userIdByReceipt.values()].includes(userId)) {
    throw new RouteError('entitlementRequired');
  }
}

function addMatchCounts(request: RouteRequest, item: LostItem): LostItem {
  const alerts = listVisibleAlerts(request).filter(
    ({lostItemId}) => lostItemId === item.id,
  );
  return {
    ...item,
    matchCount: alerts.length,
    unseenMatchCount: alerts.filter(({seen}) => !seen).length,
  };
}

export const lostRoutes: RouteHandlers = {
  'GET /lost': request => {
    const rows = listOwnRows(request.state.lostRows, request.userId);
    const items = rows.map(({item}) => addMatchCounts(request, item));
    return createPage(items, request.query);
  },

  'POST /lost': request => {
    const {state, userId, body, now} = request;
    const {id = crypto.randomUUID(), ...fields} =
      createLostItemSchema.parse(body);
    const storedRow = state.lostRows.find(({item}) => item.id === id);
    if (storedRow) {
      return addMatchCounts(request, storedRow.item);
    }
    assertEntitlement(request);
    const item: LostItem = {
      ...fields,
      id,
      status: 'open',
      createdAt: now,
      matchCount: 0,
      unseenMatchCount: 0,
    };
    state.lostRows.unshift({ownerId: userId, isDeleted: false, item});
    syncAlerts(state, now);
    return addMatchCounts(request, item);
  },

  'PATCH /lost/:id': request => {
    const {state, userId, id, body, now} = request;
    const row = getRow(listOwnRows(state.lostRows, userId), id);
    const item = {...row.item, ...updateLostItemSchema.parse(body)};
    if (item.status === 'open') {
      assertEntitlement(request);
    }
    row.item = item;
    syncAlerts(state, now);
    return addMatchCounts(request, item);
  },

  'DELETE /lost/:id': ({state, userId, id}) => {
    getRow(listOwnRows(state.lostRows, userId), id).isDeleted = true;
  },

  'GET /alerts': request => {
    const {since, lostItemId} = alertsQuerySchema.parse(request.query);
    const alerts = listVisibleAlerts(request)
      .filter(alert => !since || alert.createdAt >= since)
      .filter(alert => !lostItemId || alert.lostItemId === lostItemId)
      .sort((first, second) => (lostItemId ? second.score - first.score : 0));
    const nextSinceMs = Date.parse(request.now) - POLL_OVERLAP_MS;
    return {
      ...createPage(alerts, request.query),
      nextSince: new Date(nextSinceMs).toISOString(),
    };
  },

  'PATCH /alerts/:id': request => {
    const {state, id} = request;
    const alert = listVisibleAlerts(request).find(entry => entry.id === id);
    if (!alert) {
      throw new RouteError('notFound');
    }
    state.alerts = state.alerts.map(entry =>
      entry.id === id ? {...entry, seen: true} : entry,
    );
    return {...alert, seen: true};
  },

  'PATCH /lost/:id/alerts': ({state, id}) => {
    state.alerts = state.alerts.map(alert =>
      alert.lostItemId === id ? {...alert, seen: true} : alert,
    );
  },
};
