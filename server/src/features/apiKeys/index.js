import {TOKEN_PREFIXES} from '../../platform/tokens.js';
import {routes} from './routes.js';
import {authenticateApiKey} from './service.js';

export const apiKeysFeature = {
  routes,
  tokenType: {prefix: TOKEN_PREFIXES.apiKey, findCaller: authenticateApiKey},
};
