import {ApiError} from '@portico/domain/errors';
import express, {Router} from 'express';
import {pinoHttp} from 'pino-http';
import {createAuthenticator} from './platform/http/authenticate.js';
import {createErrorHandler} from './platform/http/errorHandler.js';
import {applyIdempotencyKey, replayConcurrentResult} from './platform/http/idempotency.js';
import {rejectMalformedBody} from './platform/http/requestInput.js';
import {createSecurityHeaders} from './platform/http/securityHeaders.js';
import {createWebClientRoutes} from './platform/http/webClient.js';
import {LOG_SERIALIZERS} from './platform/logger.js';

const MAX_JSON_BYTES = 64 * 1024;

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute() {
  throw new ApiError('NOT_FOUND', 'route was not found');
}

function createApiRoutes(context) {
  const router = Router();
  router.use(
    pinoHttp({logger: context.logger, serializers: LOG_SERIALIZERS, wrapSerializers: false}),
  );
  router.use(disableCaching, express.json({limit: MAX_JSON_BYTES}), rejectMalformedBody);
  router.use(createAuthenticator(context), applyIdempotencyKey);
  router.use(context.features.flatMap(feature => feature.routes ?? []));
  router.use(rejectUnknownRoute, replayConcurrentResult);
  return router;
}

export function createApp(context, {webDirectory} = {}) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createSecurityHeaders(context.config));
  app.use('/api', createApiRoutes(context));
  if (webDirectory) app.use(createWebClientRoutes(webDirectory));
  app.use(createErrorHandler(context));
  return app;
}
