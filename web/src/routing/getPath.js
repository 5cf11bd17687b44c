import {generatePath} from 'react-router';
import {ROUTES} from './routes.js';

/** The URL of a screen. Params that its path does not name become the query string. */
export function getPath(name, params = {}) {
  const path = ROUTES.find(route => route.name === name)?.path;
  if (!path) throw new Error(`name must be the name of a route, received ${name}`);
  const queryEntries = Object.entries(params).filter(
    ([key, value]) => value !== undefined && value !== null && !path.includes(`:${key}`),
  );
  const query = queryEntries.length > 0 ? `?${new URLSearchParams(queryEntries)}` : '';
  return generatePath(path, params) + query;
}
