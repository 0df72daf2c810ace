import express, {type Express} from 'express';
import helmet from 'helmet';
import {addAlertRoutes} from './alerts/routes';
import type {AppContext} from './context';
import {addEntitlementRoutes} from './entitlements/routes';
import {addFoundItemRoutes} from './found/routes';
import {createErrorHandler, rejectUnknownRoute} from './http/errorHandler';
import {addHealthRoute} from './http/healthRoute';
import {createRequestLogger} from './logger';
import {addLostItemRoutes} from './lost/routes';
import {addModerationRoutes} from './moderation/routes';
import {addPageRoutes} from './pages/routes';
import {addPhotoRoutes} from './photos/routes';
import {addUserRoutes} from './users/routes';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({limit: '32kb'}));

  addAlertRoutes(app, context);
  addFoundItemRoutes(app, context);
  addPhotoRoutes(app, context);
  addLostItemRoutes(app, context);
  addUserRoutes(app, context);
  addModerationRoutes(app, context);
  addEntitlementRoutes(app, context);
  addPageRoutes(app, context);
  addHealthRoute(app, context);

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
