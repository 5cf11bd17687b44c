/**
 * A client over `sendRequest({method, path, query, body, form, headers})`, which resolves with
 * `{status, headers, body}` for any status. In `form`, a Buffer is a file and an array repeats
 * the field.
 */
export function createApiClient(sendRequest, token) {
  function request({headers, ...options}) {
    const authorization = token ? {Authorization: `Bearer ${token}`} : {};
    return sendRequest({...options, headers: {...authorization, ...headers}});
  }

  return {
    request,
    get: (path, query) => request({method: 'GET', path, query}),
    post: (path, body, headers) => request({method: 'POST', path, body, headers}),
    postForm: (path, form, headers) => request({method: 'POST', path, form, headers}),
    put: (path, body) => request({method: 'PUT', path, body}),
    patch: (path, body) => request({method: 'PATCH', path, body}),
    delete: path => request({method: 'DELETE', path}),
  };
}

/** Returns the body of a successful response and throws for any other. For test setup. */
export async function unwrapBody(responsePromise) {
  const {status, body} = await responsePromise;
  if (status >= 300) throw new Error(`expected 2xx, received ${status} ${JSON.stringify(body)}`);
  return body;
}

/** `[status, error code]`, for `expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND'])`. */
export function getErrorOutcome(response) {
  return [response.status, response.body?.error?.code];
}
