import type {Stores} from '../services/storage/loadStores';
import {createRequiredContext} from './createRequiredContext';

export const [StoresContext, useStores] =
  createRequiredContext<Stores>('StoresContext');
