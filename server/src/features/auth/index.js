import {TOKEN_PREFIXES} from '../../platform/tokens.js';
import {deleteExpiredCredentials, deleteSignInCode} from './queries.js';
import {routes} from './routes.js';
import {findActor} from './service.js';

export const authFeature = {
  routes,
  tokenType: {
    prefix: TOKEN_PREFIXES.session,
    findCaller: async (context, token) => ({actor: await findActor(context, token)}),
  },
  jobs: [
    {
      name: 'delete-expired-credentials',
      cron: '5 * * * *',
      run: ({database, clock}) => deleteExpiredCredentials(database, clock.now()),
    },
  ],
  erasePersonalData: (_context, db, person) => deleteSignInCode(db, person.email),
};
