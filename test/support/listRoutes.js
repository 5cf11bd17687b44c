import {FEATURES} from '../../server/src/features/index.js';

/** Every route of the server, sorted, in the form 'GET /sites/:id'. */
export function listRoutes() {
  return FEATURES.flatMap(feature => feature.routes ?? [])
    .flatMap(router => router.stack)
    .flatMap(({route}) =>
      Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`),
    )
    .sort();
}
