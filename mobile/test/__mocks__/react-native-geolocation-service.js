import {deviceState} from '../deviceState.js';

const TIMEOUT_ERROR = {code: 3, message: 'Location request timed out.'};

function getCurrentPosition(onSuccess, onError) {
  if (!deviceState.location) {
    onError(TIMEOUT_ERROR);
    return;
  }
  const {lat, lng, accuracyM, isMocked} = deviceState.location;
  onSuccess({
    coords: {latitude: lat, longitude: lng, accuracy: accuracyM},
    mocked: isMocked,
    timestamp: Date.now(),
  });
}

export default {getCurrentPosition};
