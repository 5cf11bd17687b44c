import {expect, test} from 'vitest';
import {createFakeServer} from '../fakeServer/createFakeServer.js';
import {createApiClient} from '../support/apiClient.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Replaces each value with its type. An array becomes the sorted set of its elements' shapes. */
function describeShape(value) {
  if (value === null) return 'null';
  if (typeof value !== 'object') return typeof value;
  if (Array.isArray(value)) {
    const shapes = new Set(value.map(element => JSON.stringify(describeShape(element))));
    return [...shapes].sort().map(shape => JSON.parse(shape));
  }
  const keys = Object.keys(value).sort();
  return Object.fromEntries(keys.map(key => [key, describeShape(value[key])]));
}

async function recordExchanges(server, runScenario) {
  const exchanges = [];
  async function sendRequest(request) {
    const response = await server.createClient().request(request);
    exchanges.push({
      route: `${request.method} ${request.path.replace(UUID_PATTERN, ':id')}`,
      status: response.status,
      errorCode: response.body?.error?.code,
      shape: describeShape(response.body),
    });
    return response;
  }
  await runScenario({...server, createClient: token => createApiClient(sendRequest, token)});
  return exchanges;
}

/**
 * Returns `testContract(title, runScenario)`, which runs a scenario against the real and the fake
 * server and compares the status, error code and shape of every reply.
 */
export function setUpContractSuite() {
  const realServer = setUpTestServer();

  return function testContract(title, runScenario) {
    test(title, async () => {
      const expectedExchanges = await recordExchanges(realServer, runScenario);

      const exchanges = await recordExchanges(createFakeServer(), runScenario);

      expect(exchanges).not.toHaveLength(0);
      expect(exchanges).toEqual(expectedExchanges);
    });
  };
}
