import {generatePath} from 'react-router';
import {ROUTES} from './routes.js';

export const hasRoute = name => ROUTES.some(route => route.name === name);

/** The URL of a screen. Params that its path does not name become the query string. */
export function getPath(name, params = {}) {
  const {path} = ROUTES.find(route => route.name === name) ?? {path: '/'};
  const queryEntries = Object.entries(params).filter(
    ([key, value]) => value !== undefined && value !== null && !path.includes(`:${key}`),
  );
  const query = queryEntries.length > 0 ? `?${new URLSearchParams(queryEntries)}` : '';
  return generatePath(path, params) + query;
}
