import type {
  ErrorCode,
  FoundItem,
  LostItem,
  MatchAlert,
} from '@gate-finder/common/api';

export interface ItemRow<Item> {
  ownerId: string;
  isDeleted: boolean;
  item: Item;
}

export interface PhotoRow {
  /** The text of the uploaded file. */
  content: string;
  isAttached: boolean;
}

/** The fake server's tables. Tests may read and change them. */
export interface ServerState {
  userIdBySecret: Map<string, string>;
  userIdByToken: Map<string, string>;
  userIdByReceipt: Map<string, string>;
  photosById: Map<string, PhotoRow>;
  /** Newest first, like `lostRows` and `alerts`. */
  foundRows: ItemRow<FoundItem>[];
  lostRows: ItemRow<LostItem>[];
  alerts: Omit<MatchAlert, 'foundItem'>[];
  reports: {userId: string; foundItemId: string; reason: string}[];
  blocks: {userId: string; posterId: string}[];
}

export interface RouteRequest {
  state: ServerState;
  userId: string;
  /** The `:id` of the route. */
  id: string;
  query: unknown;
  body: unknown;
  /** ISO 8601. */
  now: string;
}

/** By route, such as `PATCH /found/:id`. A handler that returns nothing gives 204. */
export type RouteHandlers = Record<string, (request: RouteRequest) => unknown>;

export class RouteError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(`Request refused: code=${code}`);
    this.code = code;
  }
}

export function createServerState(): ServerState {
  return {
    userIdBySecret: new Map(),
    userIdByToken: new Map(),
    userIdByReceipt: new Map(),
    photosById: new Map(),
    foundRows: [],
    lostRows: [],
    alerts: [],
    reports: [],
    blocks: [],
  };
}
