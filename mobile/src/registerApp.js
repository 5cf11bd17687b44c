import {AppRegistry} from 'react-native';
import appConfig from '../app.json';
import {App} from './App.js';
import {listenToNotificationPresses} from './services/notifier.js';

export function registerApp(services) {
  const Root = () => <App services={services} />;

  listenToNotificationPresses();
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
