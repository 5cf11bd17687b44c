export function buildFormData(form) {
  const formData = new FormData();
  for (const [name, values] of Object.entries(form)) {
    for (const value of [values ?? []].flat()) {
      formData.append(name, Buffer.isBuffer(value) ? new File([value], 'upload') : value);
    }
  }
  return formData;
}

function buildUrl(serverUrl, path, query = {}) {
  const url = new URL(`/api${path}`, serverUrl);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null) url.searchParams.set(name, value);
  }
  return url;
}

/** The `sendRequest` of createApiClient, over real HTTP. */
export function createHttpTransport(serverUrl) {
  return async function sendRequest({method, path, query, body, form, headers}) {
    const contentType = body === undefined ? {} : {'Content-Type': 'application/json'};
    const response = await fetch(buildUrl(serverUrl, path, query), {
      method,
      headers: {...contentType, ...headers},
      body: form ? buildFormData(form) : JSON.stringify(body),
    });
    // Response.text() would drop a byte-order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? JSON.parse(text) : text || undefined,
    };
  };
}
