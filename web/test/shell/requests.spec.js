import {gzipSync} from 'node:zlib';
import {createOrganisation} from '../../../test/factories/accounts.js';
import {ROUTES} from '../../src/routing/routes.js';
import {expect, test} from '../support/index.js';

const MAX_SIGN_IN_SCRIPT_BYTES = 250000;

test('requests nothing from another origin on any page of an admin', async ({
  page,
  server,
  signIn,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  const paths = ROUTES.filter(
    ({audiences}) => audiences.includes('employee') || audiences.includes('admin'),
  )
    .map(({path}) => path.replace(/\/:\w+\?/, ''))
    .filter(path => !path.includes(':'));
  await signIn((await createOrganisation(server)).admin);

  for (const path of paths) {
    await page.goto(path, {waitUntil: 'networkidle'});
    await expect(page.getByRole('heading', {level: 1})).toBeVisible();
  }

  expect([...origins]).toEqual([server.url]);
});

test.describe('in Spanish, whose texts are the longer', () => {
  test.use({locale: 'es-ES'});

  test('loads under 250 kB of gzipped JavaScript before sign-in', async ({page}) => {
    const scripts = [];
    page.on(
      'response',
      response => response.url().endsWith('.js') && scripts.push(response.body()),
    );

    await page.goto('/', {waitUntil: 'networkidle'});
    await expect(page.getByRole('button', {name: 'Enviar código'})).toBeVisible();

    const sizes = (await Promise.all(scripts)).map(script => gzipSync(script).length);
    const totalBytes = sizes.reduce((total, size) => total + size);
    console.log(`JavaScript before sign-in: ${totalBytes} bytes gzipped`);
    expect(totalBytes).toBeLessThan(MAX_SIGN_IN_SCRIPT_BYTES);
  });
});
