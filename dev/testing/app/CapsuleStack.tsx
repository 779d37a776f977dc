import {NotificationSync} from '../../../src/components/features/reminders/NotificationSync';
import type {StackParamList} from '../../../src/navigation/routes';
import {Stack} from '../../../src/navigation/stack';
import {Capsule} from '../../../src/screens/capsules/Capsule';
import {CapsuleEditor} from '../../../src/screens/capsules/CapsuleEditor';
import {Reminders} from '../../../src/screens/reminders/Reminders';

const EMPTY_ROUTE_NAMES = ['Tabs', 'Reflection', 'Live', 'Membership'] as const;

/** The capsule and reminder screens, with the background work that schedules notifications. */
export function CapsuleStack({routeName}: {routeName: keyof StackParamList}) {
  return (
    <>
      <Stack.Navigator
        initialRouteName={routeName}
        screenOptions={{headerShown: false, animation: 'none'}}>
        <Stack.Screen
          name="Capsule"
          component={Capsule}
          initialParams={{capsuleId: 'first'}}
        />
        <Stack.Screen name="CapsuleEditor" component={CapsuleEditor} />
        <Stack.Screen name="Reminders" component={Reminders} />
        {EMPTY_ROUTE_NAMES.map(name => (
          <Stack.Screen key={name} name={name}>
            {() => null}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      <NotificationSync />
    </>
  );
}
