import path from 'node:path';
import compression from 'compression';
import express, {Router} from 'express';

/** Serves the web bundle, with index.html for every client-side route. */
export function createWebClientRoutes(webDirectory) {
  const router = Router();
  router.use(compression());
  // Asset file names hold a content hash.
  router.use(
    '/assets',
    express.static(path.join(webDirectory, 'assets'), {immutable: true, maxAge: '1y'}),
    (_request, response) => response.sendStatus(404),
  );
  router.use(express.static(webDirectory));
  router.get('/{*path}', (_request, response) =>
    response.sendFile('index.html', {root: webDirectory}),
  );
  return router;
}
