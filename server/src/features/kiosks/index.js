import {TOKEN_PREFIXES} from '../../platform/tokens.js';
import {findKioskCaller} from './pairing.js';
import {hasPairedKiosk} from './queries.js';
import {routes} from './routes.js';
import {removeSiteKiosks} from './service.js';

export const kiosksFeature = {
  routes,
  tokenType: {prefix: TOKEN_PREFIXES.kiosk, findCaller: findKioskCaller},
  describeSetup: async (_context, db, orgId) => ({hasKiosk: await hasPairedKiosk(db, orgId)}),
  onSiteArchived: removeSiteKiosks,
};
