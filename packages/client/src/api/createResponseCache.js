import {readJson, STORAGE_KEYS, writeJson} from '../storage/index.js';
import {buildRequestUrl} from './sendRequest.js';

export const MAX_CACHED_RESPONSE_COUNT = 60;

// Never evicted: without the person the app cannot open offline.
const PERSON_URL = '/api/me';

const DISABLED_CACHE = {read: async () => undefined, write: async () => {}, clear: async () => {}};

/**
 * The last replies of the endpoints marked `persist`, by URL, for use without a connection.
 * A storage failure is reported and never fails the request.
 */
export function createResponseCache({responseStorage, crashReporter}) {
  if (!responseStorage) return DISABLED_CACHE;
  const reportError = error => crashReporter.recordError(error);
  let responsesPromise;

  async function readResponses() {
    const entries = await readJson(responseStorage, STORAGE_KEYS.responses).catch(reportError);
    return new Map(Array.isArray(entries) ? entries : []);
  }

  function loadResponses() {
    responsesPromise ??= readResponses();
    return responsesPromise;
  }

  return {
    async read(request) {
      const responses = await loadResponses();
      return responses.get(buildRequestUrl('', request));
    },
    async write(request, data) {
      const responses = await loadResponses();
      const url = buildRequestUrl('', request);
      // A Map iterates in insertion order, so the first key is the least recently written.
      responses.delete(url);
      responses.set(url, data);
      if (responses.size > MAX_CACHED_RESPONSE_COUNT) {
        responses.delete(Array.from(responses.keys()).find(key => key !== PERSON_URL));
      }
      writeJson(responseStorage, STORAGE_KEYS.responses, Array.from(responses)).catch(reportError);
    },
    async clear() {
      const responses = await loadResponses();
      responses.clear();
      await responseStorage.removeItem(STORAGE_KEYS.responses);
    },
  };
}
