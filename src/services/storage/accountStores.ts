import {z} from 'zod';
import type {StoreDefinition} from './store';

const credentialsSchema = z.object({
  installSecret: z.string(),
  /** Ties the token in secure storage to this secret. */
  installId: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const credentials: StoreDefinition<Credentials | null> = {
  key: 'credentials',
  version: 1,
  schema: credentialsSchema.nullable(),
  defaultValue: null,
};

export const accountStoreDefinitions = {credentials};
