import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderScreenLayout } from '../components/errors/PageErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export const TABS = [
  {
    name: 'Today',
    icon: 'white-balance-sunny',
    getComponent: () => require('../pages/Today/TodayPage').TodayPage,
  },
  {
    name: 'Tasks',
    icon: 'view-grid-outline',
    getComponent: () => require('../pages/Tasks/TasksPage').TasksPage,
  },
  {
    name: 'Projects',
    icon: 'chart-timeline',
    getComponent: () => require('../pages/Projects/ProjectsPage').ProjectsPage,
  },
  {
    name: 'Patterns',
    icon: 'chart-bell-curve-cumulative',
    getComponent: () => require('../pages/Patterns/PatternsPage').PatternsPage,
  },
  { name: 'More', icon: 'dots-horizontal', getComponent: () => require('../pages/More/MorePage').MorePage },
];

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(barProps) => <TabBar {...barProps} />}
    >
      {TABS.map(({ name, icon, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}
