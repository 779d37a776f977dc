import {StackActions} from '@react-navigation/native';

import type {AppNavigation} from '../hooks/useAppNavigation';
import type {StackParamList} from './routes';

/** `navigation.replace` replaces the top route, which after a slow call can be another screen's. */
export function replaceOwnRoute<Name extends keyof StackParamList>(
  navigation: Pick<AppNavigation, 'dispatch' | 'getState'>,
  name: Name,
  params: StackParamList[Name],
): void {
  navigation.dispatch({
    ...StackActions.replace(name, params),
    target: navigation.getState().key,
  });
}
