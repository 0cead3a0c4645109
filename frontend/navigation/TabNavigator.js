import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: 'Today',
    icon: 'white-balance-sunny',
    getComponent: () => require('../pages/Today/TodayPage').TodayPage,
  },
];

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(barProps) => <TabBar {...barProps} />}
    >
      {TABS.map(({ name, icon, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}
