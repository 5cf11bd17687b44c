import {readConfig} from '../../server/src/platform/config.js';
import {startServerWithStandIns} from './startServerWithStandIns.js';
import {createTestDatabase} from './testDatabase.js';
import {buildTestEnvironment} from './testEnvironment.js';

/** Runs startServerWithStandIns on a throwaway database, which `close` drops. */
export async function startTestServer({environment, ...options} = {}) {
  const testDatabase = await createTestDatabase();
  const config = readConfig(buildTestEnvironment(testDatabase.url, environment));
  const server = await startServerWithStandIns({config, ...options});
  return {
    ...server,
    async close() {
      await server.close();
      await testDatabase.drop();
    },
  };
}
