import {readFileSync} from 'node:fs';
import {DATASET_NAMES} from '@portico/domain/integrations';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import {expect, test} from 'vitest';
import {parse} from 'yaml';
import {createHistory} from '../../../../test/factories/history.js';
import {createApiKey} from '../../../../test/factories/integrations.js';
import {listRoutes} from '../../../../test/support/listRoutes.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const document = parse(
  readFileSync(new URL('../../../../docs/openapi.yaml', import.meta.url), 'utf8'),
);

// The document allows later additions; this test allows no undocumented field.
for (const schema of Object.values(document.components.schemas)) {
  if (schema.required) schema.additionalProperties = false;
}

function listSchemaErrors(method, path, {status, body}) {
  const {content} =
    document.paths[path][method].responses[status] ?? document.components.responses.Error;
  const ajv = addFormats(new Ajv({strict: false, allErrors: true}));
  ajv.validate({...content['application/json'].schema, components: document.components}, body);
  return ajv.errors ?? [];
}

async function createIntegration() {
  const {organisation, employee} = await createHistory(server);
  return {employee, api: (await createApiKey(server, organisation)).api};
}

test('documents exactly the /v1 routes', () => {
  const documentedRoutes = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} /v1${path.replace('{id}', ':id')}`,
    ),
  );

  expect(documentedRoutes.sort()).toEqual(listRoutes().filter(route => route.includes('/v1/')));
});

test.each(DATASET_NAMES)('describes the reply of GET /v1/%s', async datasetName => {
  const {api} = await createIntegration();
  const listRecords = () => api.get(`/v1/${datasetName}`);
  await expect.poll(async () => (await listRecords()).body.items.length).toBeGreaterThan(0);

  expect(listSchemaErrors('get', `/${datasetName}`, await listRecords())).toEqual([]);
});

test.each([
  ['post', '/employees', {email: 'new@example.test', name: 'Ana Ruiz'}, 200],
  ['post', '/employees', {}, 400],
  ['patch', '/employees/{id}', {name: 'Ana Ruiz'}, 200],
  ['post', '/employees/{id}/deactivate', {}, 200],
  ['post', '/employees/{id}/reactivate', {}, 200],
])('describes the reply of %s %s with %j', async (method, path, body, expectedStatus) => {
  const {api, employee} = await createIntegration();

  const response = await api[method](`/v1${path.replace('{id}', employee.id)}`, body);

  expect(response.status).toBe(expectedStatus);
  expect(listSchemaErrors(method, path, response)).toEqual([]);
});
