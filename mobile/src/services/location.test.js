import {denyPermission, setDeviceLocation} from '../../test/deviceActions.js';
import {location} from './location.js';

test('reports a position that the device marks as mocked', async () => {
  const position = {lat: 40.4168, lng: -3.7038, accuracyM: 5, isMocked: true};
  setDeviceLocation(position);

  await expect(location.getCurrentPosition()).resolves.toEqual(position);
});

test('rejects with LOCATION_DENIED without the permission', async () => {
  denyPermission('location');

  await expect(location.getCurrentPosition()).rejects.toMatchObject({code: 'LOCATION_DENIED'});
});

test('rejects with LOCATION_UNAVAILABLE when the device gets no fix', async () => {
  setDeviceLocation(null);

  await expect(location.getCurrentPosition()).rejects.toMatchObject({code: 'LOCATION_UNAVAILABLE'});
});
