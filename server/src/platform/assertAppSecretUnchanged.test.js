import {expect, test} from 'vitest';
import {setUpTestServer} from '../../../test/support/setUpTestServer.js';
import {assertAppSecretUnchanged} from './assertAppSecretUnchanged.js';
import {createEncryption} from './encryption.js';

const server = setUpTestServer();

test('refuses an APP_SECRET other than that of the first start', async () => {
  const encryption = createEncryption('another-secret-of-32-characters!');

  await expect(assertAppSecretUnchanged(server.database, encryption)).rejects.toThrow(
    'APP_SECRET must be',
  );
});
