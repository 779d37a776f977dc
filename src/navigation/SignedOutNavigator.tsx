import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {SignIn} from '../screens/auth/SignIn';
import {VerifyCode} from '../screens/auth/VerifyCode';
import {Welcome} from '../screens/auth/Welcome';
import {CrisisHelp} from '../screens/safety/CrisisHelp';
import {Legal} from '../screens/settings/Legal';
import {ROUTES} from './routes';
import {navigationTheme, Stack, useStackOptions} from './stack';

export function SignedOutNavigator(): ReactElement {
  const {stackOptions} = useStackOptions();

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name={ROUTES.WELCOME} component={Welcome} />
        <Stack.Screen name={ROUTES.SIGN_IN} component={SignIn} />
        <Stack.Screen name={ROUTES.VERIFY_CODE} component={VerifyCode} />
        <Stack.Screen name={ROUTES.LEGAL} component={Legal} />
        <Stack.Screen name={ROUTES.CRISIS_HELP} component={CrisisHelp} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
