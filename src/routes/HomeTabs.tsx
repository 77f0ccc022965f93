import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MonitoringScreen } from '../screens/Monitoring/MonitoringScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SystemsScreen } from '../screens/Systems/SystemsScreen';
import { HomeTabBar } from './HomeTabBar';
import type { HomeTabParameters } from './parameters';

const Tab = createBottomTabNavigator<HomeTabParameters>();

export function HomeTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <HomeTabBar {...props} />}>
      <Tab.Screen name="Systems" component={SystemsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Monitoring" component={MonitoringScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
