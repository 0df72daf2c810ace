import {
  alertPageSchema,
  foundItemPageSchema,
  foundItemSchema,
  lostItemPageSchema,
  lostItemSchema,
  matchAlertSchema,
  uploadPhotoResponseSchema,
  type AlertPage,
  type AlertsQuery,
  type CreateFoundItemRequest,
  type CreateLostItemRequest,
  type FoundItem,
  type FoundItemPage,
  type FoundItemsQuery,
  type LostItem,
  type LostItemPage,
  type MatchAlert,
  type PageQuery,
  type ReportReason,
  type UpdateFoundItemRequest,
  type UpdateLostItemRequest,
  type UploadPhotoResponse,
} from '@gate-finder/common/api';
import type {UploadPart} from '../../types/photos';
import type {SendRequest} from './httpClient';

const UPLOAD_TIMEOUT_MS = 90_000;

export interface ItemEndpoints {
  uploadPhoto(photo: UploadPart): Promise<UploadPhotoResponse>;
  listFoundItems(query: FoundItemsQuery): Promise<FoundItemPage>;
  getFoundItem(id: string): Promise<FoundItem>;
  createFoundItem(body: CreateFoundItemRequest): Promise<FoundItem>;
  updateFoundItem(id: string, body: UpdateFoundItemRequest): Promise<FoundItem>;
  deleteFoundItem(id: string): Promise<void>;
  reportFoundItem(id: string, reason: ReportReason): Promise<void>;
  blockPoster(foundItemId: string): Promise<void>;
  listLostItems(query: PageQuery): Promise<LostItemPage>;
  createLostItem(body: CreateLostItemRequest): Promise<LostItem>;
  updateLostItem(id: string, body: UpdateLostItemRequest): Promise<LostItem>;
  deleteLostItem(id: string): Promise<void>;
  listAlerts(query: AlertsQuery): Promise<AlertPage>;
  markAlertSeen(id: string): Promise<MatchAlert>;
  markLostItemAlertsSeen(lostItemId: string): Promise<void>;
}

export function createItemEndpoints(sendRequest: SendRequest): ItemEndpoints {
  return {
    uploadPhoto(photo) {
      const data = new FormData();
      data.append('photo', photo as Blob);
      return sendRequest({
        method: 'POST',
        url: '/photos',
        data,
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: UPLOAD_TIMEOUT_MS,
        responseSchema: uploadPhotoResponseSchema,
      });
    },
    listFoundItems: params =>
      sendRequest({
        method: 'GET',
        url: '/found',
        params,
        responseSchema: foundItemPageSchema,
      }),
    getFoundItem: id =>
      sendRequest({
        method: 'GET',
        url: `/found/${id}`,
        responseSchema: foundItemSchema,
      }),
    createFoundItem: data =>
      sendRequest({
        method: 'POST',
        url: '/found',
        data,
        responseSchema: foundItemSchema,
      }),
    updateFoundItem: (id, data) =>
      sendRequest({
        method: 'PATCH',
        url: `/found/${id}`,
        data,
        responseSchema: foundItemSchema,
      }),
    deleteFoundItem: id => sendRequest({method: 'DELETE', url: `/found/${id}`}),
    reportFoundItem: (id, reason) =>
      sendRequest({
        method: 'POST',
        url: `/found/${id}/reports`,
        data: {reason},
      }),
    blockPoster: foundItemId =>
      sendRequest({
        method: 'POST',
        url: '/users/me/blocks',
        data: {foundItemId},
      }),
    listLostItems: params =>
      sendRequest({
        method: 'GET',
        url: '/lost',
        params,
        responseSchema: lostItemPageSchema,
      }),
    createLostItem: data =>
      sendRequest({
        method: 'POST',
        url: '/lost',
        data,
        responseSchema: lostItemSchema,
      }),
    updateLostItem: (id, data) =>
      sendRequest({
        method: 'PATCH',
        url: `/lost/${id}`,
        data,
        responseSchema: lostItemSchema,
      }),
    deleteLostItem: id => sendRequest({method: 'DELETE', url: `/lost/${id}`}),
    listAlerts: params =>
      sendRequest({
        method: 'GET',
        url: '/alerts',
        params,
        responseSchema: alertPageSchema,
      }),
    markAlertSeen: id =>
      sendRequest({
        method: 'PATCH',
        url: `/alerts/${id}`,
        data: {seen: true},
        responseSchema: matchAlertSchema,
      }),
    markLostItemAlertsSeen: lostItemId =>
      sendRequest({
        method: 'PATCH',
        url: `/lost/${lostItemId}/alerts`,
        data: {seen: true},
      }),
  };
}
