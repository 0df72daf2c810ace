import {closeAllPhones} from './openPhone';

afterAll(closeAllPhones);
