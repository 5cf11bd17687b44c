import {act} from '@testing-library/react-native';
import {deviceEvents, deviceState} from './deviceState.js';

async function emitDeviceEvent(event, payload) {
  if (deviceEvents.listenerCount(event) === 0) return;
  await act(async () => deviceEvents.emit(event, payload));
}

export function setOffline(isOffline) {
  deviceState.isOffline = isOffline;
  return emitDeviceEvent('connectivity');
}

/** `state` is `active` or `background`. */
export function setAppState(state) {
  deviceState.appState = state;
  return emitDeviceEvent('appState:change', state);
}

export function openLink(url) {
  return emitDeviceEvent('url', {url});
}

/** Takes any of `{lat, lng, accuracyM, isMocked}`, or null for a phone that gets no fix. */
export function setDeviceLocation(location) {
  deviceState.location = location && {...deviceState.location, ...location};
}

/** `name` is `camera`, `location`, `bluetooth` or `notifications`. */
export function denyPermission(name) {
  deviceState.deniedPermissions.add(name);
}

export async function grantPermissionInSettings(name) {
  await setAppState('background');
  deviceState.deniedPermissions.delete(name);
  await setAppState('active');
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
