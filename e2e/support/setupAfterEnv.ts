import {afterAll} from '@jest/globals';
import {closeAllPhones} from './openPhone';

afterAll(closeAllPhones);
