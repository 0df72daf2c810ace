import {LANGUAGES} from '@gate-finder/common/api';
import {z} from 'zod';
import {knownDoorwayIdSchema} from '../../model/gate';
import {savedGateSchema, type SavedGate} from '../../model/savedGates';
import type {StoreDefinition} from './store';

const settingsSchema = z.object({language: z.enum(LANGUAGES).nullable()});

const manualPositionSchema = z
  .object({doorwayId: knownDoorwayIdSchema, timestampMs: z.number()})
  .nullable();

const incomingLinkSchema = z.object({url: z.string()}).nullable();

const settings: StoreDefinition<z.infer<typeof settingsSchema>> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  defaultValue: {language: null},
};

/** Ordered by `savedAt`, newest first. */
const savedGates: StoreDefinition<SavedGate[]> = {
  key: 'savedGates',
  version: 1,
  schema: z.array(savedGateSchema),
  defaultValue: [],
};

const manualPosition: StoreDefinition<z.infer<typeof manualPositionSchema>> = {
  key: 'manualPosition',
  version: 1,
  schema: manualPositionSchema,
  defaultValue: null,
};

/** An opened link that the user has not answered yet. */
const incomingLink: StoreDefinition<z.infer<typeof incomingLinkSchema>> = {
  key: 'incomingLink',
  version: 1,
  schema: incomingLinkSchema,
  defaultValue: null,
};

export const gateStoreDefinitions = {
  settings,
  savedGates,
  manualPosition,
  incomingLink,
};
