import notifee, {AuthorizationStatus} from '@notifee/react-native/jest-mock';
import {deviceState} from '../../deviceState.js';

export * from '@notifee/react-native/jest-mock';

async function getNotificationSettings() {
  const isDenied = deviceState.deniedPermissions.has('notifications');
  return {
    authorizationStatus: isDenied ? AuthorizationStatus.DENIED : AuthorizationStatus.AUTHORIZED,
  };
}

export default {...notifee, getNotificationSettings, getInitialNotification: async () => null};
