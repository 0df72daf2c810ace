import type {Translation} from '../../translation';
import type {paid as english} from '../en/paid';

export const paid: Translation<typeof english, 'id'> = {};
