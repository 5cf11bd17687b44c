import {isAdmin} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';

const ACCESS_CHECKS = {
  account: ({actor}) => actor,
  visitor: ({actor}) => actor?.kind === 'visitor',
  employee: ({actor}) => actor?.kind === 'employee',
  admin: ({actor}) => actor && isAdmin(actor),
  kiosk: ({kiosk}) => kiosk,
};

function assertAccess(access, caller) {
  if (access === 'public') return;
  if (!caller) throw new ApiError('UNAUTHENTICATED', 'bearer token is not valid');
  if (!ACCESS_CHECKS[access](caller)) throw new ApiError('FORBIDDEN', `caller must be ${access}`);
}

function compilePattern(pattern) {
  return new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
}

function createResponse(status, body) {
  return {status, headers: {}, body: body && JSON.parse(JSON.stringify(body))};
}

export function createRouter(callersByToken) {
  const routes = [];
  const requests = [];
  const unmatchedRoutes = [];
  const responsesByIdempotencyKey = new Map();

  /**
   * `pattern` is like 'GET /sites/:id'; `access` is 'public' or a key of ACCESS_CHECKS.
   * `handler({actor, kiosk, params, query, body})` returns the reply or throws an ApiError.
   */
  function addRoute(pattern, access, handler) {
    routes.push({regex: compilePattern(pattern), access, handler});
  }

  /** Replaces a route for one test with a reply, an Error to throw, or a handler. */
  function stubRoute(pattern, reply) {
    const handler = request => {
      if (reply instanceof Error) throw reply;
      return typeof reply === 'function' ? reply(request) : reply;
    };
    const stub = {regex: compilePattern(pattern), access: 'public', handler};
    routes.unshift(stub);
    return function removeStub() {
      routes.splice(routes.indexOf(stub), 1);
    };
  }

  async function dispatchRequest({method, path, query, body, headers}) {
    const routeName = `${method} ${path}`;
    const route = routes.find(({regex}) => regex.test(routeName));
    try {
      if (!route) {
        unmatchedRoutes.push(routeName);
        throw new ApiError('NOT_FOUND', `the fake server has no route for ${routeName}`);
      }
      const caller = callersByToken.get(headers.Authorization?.replace('Bearer ', ''));
      assertAccess(route.access, caller);
      const params = {...routeName.match(route.regex).groups};
      const reply = await route.handler({...caller, params, query, body, headers});
      return createResponse(reply === undefined ? 204 : 200, reply);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return createResponse(error.status, {error});
    }
  }

  async function sendRequest({method, path, query = {}, body, form, headers = {}}) {
    const request = {method, path, query, body: form ?? body ?? {}, headers};
    requests.push(request);
    const key = headers['Idempotency-Key'];
    const response = responsesByIdempotencyKey.get(key) ?? (await dispatchRequest(request));
    if (key && response.status < 300) responsesByIdempotencyKey.set(key, response);
    return response;
  }

  function listRequests(pattern) {
    return requests.filter(({method, path}) => compilePattern(pattern).test(`${method} ${path}`));
  }

  return {addRoute, stubRoute, sendRequest, listRequests, unmatchedRoutes};
}
