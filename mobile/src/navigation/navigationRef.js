import {createNavigationContainerRef} from '@react-navigation/native';
import {isTab, TABS_ROUTE_NAME} from './tabs.js';

export const navigationRef = createNavigationContainerRef();

export function navigateToScreen(name, params) {
  if (isTab(name)) navigationRef.navigate(TABS_ROUTE_NAME, {screen: name, params}, {pop: true});
  else navigationRef.navigate(name, params);
}
