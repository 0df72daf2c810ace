// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import {v4} from 'uuid';
import type {IdGenerator} from '../../types/device';

export const idGenerator: IdGenerator = {createUuid: () => v4()};
