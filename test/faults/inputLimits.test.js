import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createOrganisation} from '../factories/accounts.js';
import {submitActivity} from '../factories/activities.js';
import {grantConsent, submitEnrolment} from '../factories/face.js';
import {createVisitor, sendGovId} from '../factories/visits.js';
import {getErrorOutcome} from '../support/apiClient.js';
import {listRoutes} from '../support/listRoutes.js';
import {startCluster} from './startCluster.js';

const WRITE_ROUTES = listRoutes().filter(route => !route.startsWith('GET'));

async function startServerWithHeapLimit() {
  return (await startCluster()).addServer(['--max-old-space-size=192']);
}

/** A small file that would decode to 300 MB. */
function createHundredMegapixelPng() {
  const create = {width: 10000, height: 10000, channels: 3, background: 'white'};
  return sharp({create}).png().toBuffer();
}

test.each([
  ['a 1 MB body', 413, JSON.stringify({name: 'x'.repeat(2 ** 20)})],
  ['JSON nested 20,000 deep', 400, `{"name":${'['.repeat(20000)}${']'.repeat(20000)}}`],
  ['a NUL character', 400, JSON.stringify({name: 'a\0b'})],
  ['truncated JSON', 400, '{"name":'],
])('every write route refuses %s with %i', async (_description, expectedStatus, body) => {
  const server = await startServerWithHeapLimit();
  const statuses = new Set();

  for (const route of WRITE_ROUTES) {
    const [method, path] = route.split(' ');
    const headers = {'Content-Type': 'application/json'};
    statuses.add((await fetch(`${server.url}/api${path}`, {method, headers, body})).status);
  }

  expect([...statuses]).toEqual([expectedStatus]);
});

test.each([
  ['100 megapixels', 'IMAGE_TOO_LARGE', createHundredMegapixelPng],
  ['13 MB', 'PAYLOAD_TOO_LARGE', () => Buffer.alloc(13 * 2 ** 20)],
])('refuses a frame, photo or scan of %s with 413 %s', async (_description, code, createImage) => {
  const server = await startServerWithHeapLimit();
  const {admin} = await createOrganisation(server);
  await grantConsent(admin);
  const visitor = await createVisitor(server, {hasFace: false, idStatus: null});
  const image = await createImage();

  const responses = [
    await submitEnrolment(admin, {frames: [image, image, image]}),
    await submitActivity(admin, {photo: image}),
    await sendGovId(visitor, {images: [image]}),
  ];

  expect(responses.map(getErrorOutcome)).toEqual(Array(3).fill([413, code]));
});
