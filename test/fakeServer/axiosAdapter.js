/** Reads React Native's FormData. A file becomes a Buffer of its URI, in an array. */
function readFormParts(formData) {
  const form = {};
  for (const {fieldName, string, uri} of formData.getParts()) {
    form[fieldName] = uri ? [...(form[fieldName] ?? []), Buffer.from(uri)] : string;
  }
  return form;
}

export function createAxiosAdapter(sendRequest) {
  return async function sendAxiosRequest(config) {
    const {status, headers, body} = await sendRequest({
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params,
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      form: config.data?.getParts && readFormParts(config.data),
    });
    return {status, headers, data: body ?? '', config};
  };
}

/** For stubRoute: the errors with which axios rejects when no reply arrives. */
export const NETWORK_ERROR = Object.assign(new Error('Network Error'), {code: 'ERR_NETWORK'});
export const TIMEOUT_ERROR = Object.assign(new Error('timeout exceeded'), {code: 'ECONNABORTED'});
