import axios from 'axios';
import {RequestFilteringHttpAgent, RequestFilteringHttpsAgent} from 'request-filtering-agent';

const REQUEST_TIMEOUT_MS = 10000;

function getFailureReason(error) {
  if (axios.isCancel(error)) return 'timeout';
  // request-filtering-agent reports a refused address without a code.
  return error.message.includes('is not allowed') ? 'private_address' : 'unreachable';
}

/** Returns `{responseStatus, failureReason}`; failureReason is null for a 2xx response. */
export async function postWebhook({url, payload, headers, allowPrivateIPAddress}) {
  try {
    const {status, data: responseBody} = await axios.post(url, Buffer.from(payload), {
      headers: {'Content-Type': 'application/json', 'User-Agent': 'Portico', ...headers},
      // The agents check the resolved address. A proxy or a redirect would reach another one.
      httpAgent: new RequestFilteringHttpAgent({allowPrivateIPAddress}),
      httpsAgent: new RequestFilteringHttpsAgent({allowPrivateIPAddress}),
      proxy: false,
      maxRedirects: 0,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      responseType: 'stream',
      decompress: false,
      validateStatus: null,
    });
    responseBody.destroy();
    const isAccepted = status >= 200 && status < 300;
    return {responseStatus: status, failureReason: isAccepted ? null : 'http_status'};
  } catch (error) {
    return {responseStatus: null, failureReason: getFailureReason(error)};
  }
}
