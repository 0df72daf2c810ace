import type {Services} from '../types/services';
import {createRequiredContext} from './createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
