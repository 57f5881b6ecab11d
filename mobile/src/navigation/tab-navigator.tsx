import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './tab-bar';
import { useCurrentUser } from '../context/auth-context';
import type { TabParamList } from '../lib/navigation/routes';
import { JobsScreen } from '../screens/jobs/jobs-screen';
import { ProfileScreen } from '../screens/profile/profile-screen';
import { UpdatesScreen } from '../screens/updates/updates-screen';
import { UsersScreen } from '../screens/users/users-screen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { role } = useCurrentUser();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Updates" component={UpdatesScreen} />
      {role === 'organizer' && <Tab.Screen name="Users" component={UsersScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
