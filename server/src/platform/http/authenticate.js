const BEARER_PATTERN = /^Bearer (\S{1,128})$/i;

/**
 * Sets `request.context` to the application context plus the caller: `actor`, `kiosk` or `apiKey`.
 * An unknown token leaves the request anonymous, for the route's guard to refuse.
 */
export function createAuthenticator(context) {
  const tokenTypes = context.features.flatMap(feature => feature.tokenType ?? []);

  return async function authenticateRequest(request, _response, next) {
    const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1] ?? '';
    const tokenType = tokenTypes.find(({prefix}) => token.startsWith(prefix));
    request.context = {...context, ...(await tokenType?.findCaller(context, token))};
    next();
  };
}
