import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TabBar} from './TabBar.js';
import {TABS} from './tabs.js';

const Tab = createBottomTabNavigator();

export function TabNavigator({screens}) {
  const tabs = TABS.flatMap(tab => {
    const screen = screens.find(({name}) => name === tab.name);
    return screen ? [{...screen, ...tab}] : [];
  });

  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={tabBarProps => <TabBar tabs={tabs} {...tabBarProps} />}
    >
      {tabs.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
