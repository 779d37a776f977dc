import {createStackNavigator} from '@react-navigation/stack';
import {act} from '@testing-library/react-native';
import {View} from 'react-native';

import {Membership} from '../../../src/screens/membership/Membership';
import {Paywall} from '../../../src/screens/membership/Paywall';
import {renderInAccount} from './renderInAccount';

const Stack = createStackNavigator();

/** Opens `routeName` on top of an empty Tabs screen. */
export async function renderMembershipRoute(
  routeName: 'Paywall' | 'Membership',
  options: Parameters<typeof renderInAccount>[1],
) {
  const result = await renderInAccount(
    <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
      <Stack.Screen name="Tabs">{() => <View />}</Stack.Screen>
      <Stack.Screen name="Membership" component={Membership} />
      <Stack.Screen name="Paywall" component={Paywall} />
    </Stack.Navigator>,
    options,
  );
  await act(async () => result.navigation.navigate(routeName));
  return result;
}
