import {
  signInRequestSchema,
  verifyReceiptRequestSchema,
} from '@gate-finder/common/api';
import type {RouteHandlers} from './serverState';

function deleteUserEntries(userIds: Map<string, string>, userId: string): void {
  for (const [key, value] of userIds) {
    if (value === userId) {
      userIds.delete(key);
    }
  }
}

export const accountRoutes: RouteHandlers = {
  'POST /users': ({state, body}) => {
    const {installSecret} = signInRequestSchema.parse(body);
    const id = state.userIdBySecret.get(installSecret) ?? crypto.randomUUID();
    const token = crypto.randomUUID();
    state.userIdBySecret.set(installSecret, id);
    state.userIdByToken.set(token, id);
    return {id, token};
  },

  'DELETE /users/me': ({state, userId}) => {
    deleteUserEntries(state.userIdBySecret, userId);
    deleteUserEntries(state.userIdByToken, userId);
    deleteUserEntries(state.userIdByReceipt, userId);
    state.foundRows = state.foundRows.filter(row => row.ownerId !== userId);
    state.lostRows = state.lostRows.filter(row => row.ownerId !== userId);
  },

  'POST /entitlements/verify': ({state, userId, body}) => {
    const {receipt} = verifyReceiptRequestSchema.parse(body);
    if (receipt.startsWith('dev-')) {
      state.userIdByReceipt.set(receipt, userId);
    }
    return {isPro: [...state.userIdByReceipt.values()].includes(userId)};
  },
};
