import {createStackNavigator} from '@react-navigation/stack';
import type {ComponentType, ReactNode} from 'react';

import {
  ROUTES,
  type ScreenProps,
  type StackParamList,
} from '../../../src/navigation/routes';
import {renderInAccount, type RenderOptions} from './renderInAccount';

type RouteName = keyof StackParamList;
type Screens = {[Name in RouteName]?: ComponentType<ScreenProps<Name>>};

export interface RouteOptions extends RenderOptions {
  params?: object;
  /** Further screens that the test opens. Every other route is empty. */
  screens?: Screens;
  /** Rendered beside the navigator, as BackgroundSync is. */
  background?: ReactNode;
}

const Stack = createStackNavigator();

function EmptyScreen() {
  return null;
}

/** Renders `component` as the route `name`, on top of Tabs. */
export function renderRoute<Name extends RouteName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  {params, screens, background, ...options}: RouteOptions = {},
) {
  const components = {...screens, [name]: component} as Record<
    string,
    ComponentType
  >;
  return renderInAccount(
    <>
      <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
        {Object.values(ROUTES).map(routeName => (
          <Stack.Screen
            key={routeName}
            name={routeName}
            component={components[routeName] ?? EmptyScreen}
          />
        ))}
      </Stack.Navigator>
      {background}
    </>,
    {
      ...options,
      initialState: {index: 1, routes: [{name: ROUTES.TABS}, {name, params}]},
    },
  );
}
