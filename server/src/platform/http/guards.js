import {isAdmin} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {getCaller} from '../caller.js';

function createGuard(expectedCaller, isAllowed, {allowsDeactivated = false} = {}) {
  return function guardRoute({context}, _response, next) {
    const {actor} = context;
    if (!getCaller(context)) {
      throw new ApiError('UNAUTHENTICATED', 'Authorization must hold a valid bearer token');
    }
    if (actor && !actor.active && !allowsDeactivated) {
      throw new ApiError('ACCOUNT_DEACTIVATED', 'the account is deactivated');
    }
    if (!isAllowed(context)) throw new ApiError('FORBIDDEN', `caller must be ${expectedCaller}`);
    next();
  };
}

/** Any signed-in person, including one who has been deactivated. */
export const requireAccount = createGuard('a person', ({actor}) => actor, {
  allowsDeactivated: true,
});
export const requirePerson = createGuard('a person', ({actor}) => actor);
export const requireVisitor = createGuard('a visitor', ({actor}) => actor?.kind === 'visitor');
export const requireEmployee = createGuard('an employee', ({actor}) => actor?.kind === 'employee');
export const requireAdmin = createGuard('an admin', ({actor}) => actor && isAdmin(actor));
export const requireKiosk = createGuard('a kiosk', ({kiosk}) => kiosk);

export function requireApiKey(scope) {
  return createGuard(`an API key with the scope ${scope}`, ({apiKey}) =>
    apiKey?.scopes.includes(scope),
  );
}
