import {STORE_PLATFORMS} from '@gate-finder/common/api';
import {z} from 'zod';
import {lostCardSchema, type LostCard} from '../../model/lostCard';
import {reminderSchema, type Reminder} from '../../model/reminders';
import type {StorePurchase} from '../../types/billing';
import type {StoreDefinition} from './store';

export interface Entitlement {
  isPro: boolean;
  /** The latest purchase that the store confirmed. */
  purchase: StorePurchase | null;
  /** True once `isPro` is the server's answer for `purchase`. */
  isVerified: boolean;
}

const entitlement: StoreDefinition<Entitlement> = {
  key: 'entitlement',
  version: 1,
  schema: z.object({
    isPro: z.boolean(),
    purchase: z
      .object({
        platform: z.enum(STORE_PLATFORMS),
        receipt: z.string(),
        transactionId: z.string(),
        purchasedAtMs: z.number(),
      })
      .nullable(),
    isVerified: z.boolean().default(false),
  }),
  defaultValue: {isPro: false, purchase: null, isVerified: false},
};

const reminders: StoreDefinition<Reminder[]> = {
  key: 'reminders',
  version: 1,
  schema: z.array(reminderSchema),
  defaultValue: [],
};

const lostCard: StoreDefinition<LostCard> = {
  key: 'lostCard',
  version: 1,
  schema: lostCardSchema,
  defaultValue: {leaderContact: '', hotel: ''},
};

export const paidStoreDefinitions = {entitlement, reminders, lostCard};
