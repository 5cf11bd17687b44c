import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {
  createActivity,
  listActivities,
  submitActivity,
} from '../../../../test/factories/activities.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

function createPhotoWithMetadata() {
  return sharp({create: {width: 2000, height: 1000, channels: 3, background: 'teal'}})
    .withExif({
      IFD0: {Make: 'Test camera'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'},
    })
    .jpeg()
    .toBuffer();
}

async function readPhoto(person, activity, photoSize) {
  const {body} = await person.api.get(`/activities/${activity.id}`, {photoSize});
  return Buffer.from(body.photo.split(',')[1], 'base64');
}

describe('POST /activities', () => {
  test("stamps the server's time in the site's time zone", async () => {
    const {admin} = await createOrganisation(server, {timeZone: 'Australia/Brisbane'});
    server.clock.setTime('2027-03-01T21:30:00Z');

    const activity = await createActivity(admin);

    expect(activity).toMatchObject({
      siteName: 'North Office',
      date: '2027-03-02',
      at: '2027-03-02T07:30:00.000+10:00',
    });
  });

  test("keeps the device time of a queued activity beside the server's stamp", async () => {
    const {admin} = await createOrganisation(server);

    const activity = await createActivity(admin, {recordedOfflineAt: '2027-02-26T16:45:00Z'});

    expect(activity).toMatchObject({
      date: '2027-03-01',
      recordedOfflineAt: '2027-02-26T16:45:00.000+00:00',
    });
  });

  test('accepts a JSON body', async () => {
    const {admin, site} = await createOrganisation(server);

    const response = await admin.api.post('/activities', {
      title: 'Stock count',
      lat: site.lat,
      lng: site.lng,
      accuracyM: 5,
    });

    expect(response.body).toMatchObject({title: 'Stock count', hasPhoto: false});
  });

  test.each([
    ['a location 2 km from the site', {lat: 51.5254}, [422, 'OUTSIDE_GEOFENCE']],
    ['an accuracyM of 101', {accuracyM: 101}, [422, 'LOCATION_INACCURATE']],
    ['a mocked location', {isMocked: true}, [422, 'LOCATION_MOCKED']],
    ['a blank title', {title: '  '}, [400, 'VALIDATION_FAILED']],
    ['a title of 81 characters', {title: 'x'.repeat(81)}, [400, 'VALIDATION_FAILED']],
    ['a note of 501 characters', {note: 'x'.repeat(501)}, [400, 'VALIDATION_FAILED']],
    ['a photo that is not an image', {photo: Buffer.from('plain text')}, [400, 'INVALID_IMAGE']],
  ])('refuses %s and stores nothing', async (_description, overrides, expectedOutcome) => {
    const {admin} = await createOrganisation(server);

    const response = await submitActivity(admin, overrides);

    expect(getErrorOutcome(response)).toEqual(expectedOutcome);
    expect(await listActivities(admin)).toEqual([]);
  });

  test('accepts a 500-character note whose line breaks the multipart encoding doubled', async () => {
    const {admin} = await createOrganisation(server);
    const note = `${'x'.repeat(250)}\n${'x'.repeat(249)}`;

    const activity = await createActivity(admin, {note});

    expect(activity.note).toBe(note);
  });

  test("removes a photo's metadata", async () => {
    const {admin} = await createOrganisation(server);
    const photo = await createPhotoWithMetadata();
    expect(await sharp(photo).metadata()).toHaveProperty('exif');

    const activity = await createActivity(admin, {photo});

    expect(await sharp(await readPhoto(admin, activity)).metadata()).not.toHaveProperty('exif');
  });

  test('stores the photo encrypted', async () => {
    const {admin} = await createOrganisation(server);

    const activity = await createActivity(admin, {photo: await createPhotoWithMetadata()});

    const stored = await server.database.queryRow(
      'SELECT photo FROM activity_photos WHERE activity_id = $1',
      [activity.id],
    );
    const jpegHeader = (await readPhoto(admin, activity)).subarray(0, 16);
    expect(stored.photo.includes(jpegHeader)).toBe(false);
  });
});

describe('GET /activities', () => {
  test('lists the latest first and continues after nextCursor', async () => {
    const {admin} = await createOrganisation(server);
    await createActivity(admin, {title: 'First'});
    await createActivity(admin, {title: 'Second'});
    const firstPage = await admin.api.get('/activities', {limit: 1});

    const secondPage = await admin.api.get('/activities', {
      limit: 1,
      cursor: firstPage.body.nextCursor,
    });

    expect(secondPage.body).toMatchObject({items: [{title: 'First'}], nextCursor: null});
  });
});

describe('GET /activities/today-count', () => {
  test("restarts at the site's midnight", async () => {
    const {admin} = await createOrganisation(server, {timeZone: 'Australia/Brisbane'});
    server.clock.setTime('2027-03-01T13:59:00Z');
    await createActivity(admin);
    server.clock.setTime('2027-03-01T14:00:00Z');
    await createActivity(admin);

    const response = await admin.api.get('/activities/today-count');

    expect(response.body).toEqual({count: 1});
  });
});

describe('GET /activities/:id', () => {
  test.each([
    ['full', 1280],
    ['thumbnail', 200],
  ])('returns a %s photo %i pixels wide', async (photoSize, width) => {
    const {admin} = await createOrganisation(server);
    const activity = await createActivity(admin, {photo: await createPhotoWithMetadata()});

    const photo = await readPhoto(admin, activity, photoSize);

    expect(await sharp(photo).metadata()).toMatchObject({width});
  });

  test("returns 404 for a colleague's activity", async () => {
    const organisation = await createOrganisation(server);
    const activity = await createActivity(organisation.admin);
    const colleague = await createEmployee(server, organisation);

    const response = await colleague.api.get(`/activities/${activity.id}`);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});
