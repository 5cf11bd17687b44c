import {useAudiences} from '@portico/client/navigation';
import {useNotificationOpening} from '@portico/client/notifications';
import {useAccountStage, useEntryScreen} from '@portico/client/session';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {isTablet} from 'react-native-device-info';
import {navigationRef} from './navigationRef.js';
import {listScreensFor} from './screens.js';
import {TabNavigator} from './TabNavigator.js';
import {isTab, TABS_ROUTE_NAME} from './tabs.js';
import {useDeepLinks} from './useDeepLinks.js';
import {useNavigationTheme} from './useNavigationTheme.js';
import {OpenScreenContext} from './useOpenScreen.js';
import {useScreenQueue} from './useScreenQueue.js';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const stage = useAccountStage();
  const audiences = useAudiences();
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const screens = useMemo(() => listScreensFor(audiences), [audiences]);
  const tabScreens = screens.filter(screen => isTab(screen.name));
  const stackScreens = screens.filter(screen => !isTab(screen.name));
  const orientation = stage === 'kiosk' || isTablet() ? 'default' : 'portrait_up';

  const openScreen = useScreenQueue(screens, isReady);
  useDeepLinks(openScreen);
  useEntryScreen(openScreen);
  useNotificationOpening(({name, params}) => openScreen(name, params));

  return (
    <OpenScreenContext value={openScreen}>
      <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
        <Stack.Navigator screenOptions={{headerShown: false, orientation}}>
          {/* A new navigationKey clears the history, also of screens that both stages have. */}
          <Stack.Group navigationKey={stage}>
            {tabScreens.length > 0 && (
              <Stack.Screen name={TABS_ROUTE_NAME} options={{animation: 'fade'}}>
                {() => <TabNavigator screens={tabScreens} />}
              </Stack.Screen>
            )}
            {stackScreens.map(({name, component, options}) => (
              <Stack.Screen key={name} name={name} component={component} options={options} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </OpenScreenContext>
  );
}
