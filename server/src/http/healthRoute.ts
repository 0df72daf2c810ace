import type {Express} from 'express';
import type {AppContext} from '../context';
import {ApiError} from './ApiError';

export function addHealthRoute(app: Express, {pool, logger}: AppContext): void {
  app.get('/health', async (_request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch (error) {
      logger.error({err: error}, 'Health check failed');
      throw new ApiError('serviceUnavailable', 'The database is unreachable');
    }
    response.json({status: 'ok'});
  });
}
