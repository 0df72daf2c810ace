import {LANGUAGES} from '@gate-finder/common/api';
import {findDoorway} from '@gate-finder/common/gates';
import {z} from 'zod';
import {savedGateSchema, type SavedGate} from '../../model/savedGates';
import type {StoreDefinition} from './store';

const settingsSchema = z.object({language: z.enum(LANGUAGES).nullable()});

const manualPositionSchema = z
  .object({
    doorwayId: z.string().refine(id => findDoorway(id) !== undefined),
    timestampMs: z.number(),
  })
  .nullable();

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

export const gateStoreDefinitions = {settings, savedGates, manualPosition};
