import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../../types/storage';

// Names the SQLite file. Changing it orphans the data of every installation.
const DATABASE_NAME = 'gate-finder';

export const storage: KeyValueStorage = createAsyncStorage(DATABASE_NAME);
