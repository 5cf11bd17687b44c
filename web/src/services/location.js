import {ClientError} from '@portico/client/api';

const POSITION_OPTIONS = {enableHighAccuracy: true, timeout: 15000, maximumAge: 0};

export const location = {
  getCurrentPosition() {
    return new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            // Browsers do not report a mocked position.
            isMocked: false,
          }),
        error => {
          const isDenied = error.code === error.PERMISSION_DENIED;
          reject(new ClientError(isDenied ? 'LOCATION_DENIED' : 'LOCATION_UNAVAILABLE'));
        },
        POSITION_OPTIONS,
      );
    });
  },
};
