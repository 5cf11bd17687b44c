import {ClientError} from '@portico/client/api';
import Geolocation from 'react-native-geolocation-service';
import {requestPermission} from './permissions.js';

const PERMISSION_DENIED_CODE = 1;

const POSITION_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  timeout: 15000,
  // A retry after a poor fix must not get the same fix from the cache.
  maximumAge: 0,
  // The default of 100 m holds back a new fix from a phone that has not moved.
  distanceFilter: 0,
};

function readPosition() {
  return new Promise((resolve, reject) => {
    const handleError = ({code}) =>
      reject(
        new ClientError(
          code === PERMISSION_DENIED_CODE ? 'LOCATION_DENIED' : 'LOCATION_UNAVAILABLE',
        ),
      );
    Geolocation.getCurrentPosition(resolve, handleError, POSITION_OPTIONS);
  });
}

async function getCurrentPosition() {
  if (!(await requestPermission('location'))) throw new ClientError('LOCATION_DENIED');

  // Only Android reports `mocked`.
  const {coords, mocked = false} = await readPosition();
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked,
  };
}

export const location = {getCurrentPosition};
