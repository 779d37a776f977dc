import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {TabBar} from '../components/features/app/TabBar';
import {Home} from '../screens/home/Home';
import {Journal} from '../screens/journal/Journal';
import {Library} from '../screens/library/Library';
import {Program} from '../screens/program/Program';
import {MySessions} from '../screens/sessions/MySessions';
import {ROUTES, type TabParamList} from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name={ROUTES.HOME} component={Home} />
      <Tabs.Screen name={ROUTES.LIBRARY} component={Library} />
      <Tabs.Screen name={ROUTES.MY_SESSIONS} component={MySessions} />
      <Tabs.Screen name={ROUTES.PROGRAM} component={Program} />
      <Tabs.Screen name={ROUTES.JOURNAL} component={Journal} />
    </Tabs.Navigator>
  );
}
