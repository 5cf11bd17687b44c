import {addDeviceListener, deviceState} from '../../deviceState.js';

function addEventListener(listener) {
  const reportState = () => listener({isConnected: !deviceState.isOffline});
  reportState();
  return addDeviceListener('connectivity', reportState).remove;
}

export default {addEventListener, configure: jest.fn()};
