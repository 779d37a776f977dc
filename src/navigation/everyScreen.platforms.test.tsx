import type {EntitlementStatus} from '@sotto/domain/entitlement';
import {act, screen} from '@testing-library/react-native';
import type {FunctionComponent} from 'react';

import {renderInAccount} from '../../dev/testing/app/renderInAccount';
import {renderRoute} from '../../dev/testing/app/renderRoute';
import {SignIn} from '../screens/auth/SignIn';
import {VerifyCode} from '../screens/auth/VerifyCode';
import {Welcome} from '../screens/auth/Welcome';
import {accountSlice} from '../store/account/accountSlice';
import {AccountNavigator} from './AccountNavigator';
import {ROUTES, type StackParamList} from './routes';

const SIGNED_OUT_SCREENS = {Welcome, SignIn, VerifyCode};
const SIGNED_OUT_ROUTES = ['Welcome', 'SignIn', 'VerifyCode'] as const;
const TAB_ROUTES = ['Home', 'Library', 'MySessions', 'Program', 'Journal'];

const ACCOUNT_ROUTE_PARAMS: Omit<
  StackParamList,
  'Tabs' | 'Onboarding' | 'Paywall' | keyof typeof SIGNED_OUT_SCREENS
> = {
  AffirmPractice: {dayNumber: 1},
  Affirmations: undefined,
  Capsule: {capsuleId: 'capsule'},
  CapsuleEditor: undefined,
  Create: undefined,
  CreditHistory: undefined,
  CrisisHelp: undefined,
  DeleteAccount: undefined,
  Downloads: undefined,
  Focus: undefined,
  Guide: undefined,
  GuideHistory: undefined,
  Legal: {page: 'privacy'},
  LibraryItem: {itemId: 'item'},
  Live: undefined,
  Membership: undefined,
  Player: undefined,
  ProgramDay: {dayNumber: 1},
  ProgramStart: undefined,
  Reflection: undefined,
  Reminders: undefined,
  Reset: undefined,
  ScriptReview: {sessionId: 'session'},
  SessionDetail: {sessionId: 'session'},
  SessionScript: {sessionId: 'session'},
  Settings: undefined,
  VoiceClone: undefined,
};

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
});

/** Makes `name` the only route of the stack, and returns the name of the focused route. */
async function openAccountRoute(
  name: string,
  params: object | undefined,
  status: EntitlementStatus = 'trial',
) {
  const {navigation} = await renderInAccount(<AccountNavigator hasProfile />, {
    status,
  });
  await act(async () => navigation.resetRoot({routes: [{name, params}]}));
  return navigation.getCurrentRoute()?.name;
}

function expectUsableScreen() {
  expect(screen.getAllByRole(/^(button|heading)$/)).not.toHaveLength(0);
  expect(jest.spyOn(console, 'error')).not.toHaveBeenCalled();
}

test('every route has a case in this file', () => {
  const coveredRoutes = [
    'Tabs',
    'Onboarding',
    'Paywall',
    ...SIGNED_OUT_ROUTES,
    ...TAB_ROUTES,
    ...Object.keys(ACCOUNT_ROUTE_PARAMS),
  ];

  expect(coveredRoutes.sort()).toEqual(Object.values(ROUTES).sort());
});

test.each(SIGNED_OUT_ROUTES)('%s mounts', async name => {
  await renderRoute(name, SIGNED_OUT_SCREENS[name] as FunctionComponent, {
    params: {email: 'user@sotto.example'},
  });

  expectUsableScreen();
});

test.each(TAB_ROUTES)('%s mounts', async name => {
  expect(await openAccountRoute('Tabs', {screen: name})).toBe(name);
  expectUsableScreen();
});

test.each(Object.entries(ACCOUNT_ROUTE_PARAMS))(
  '%s mounts',
  async (name, params) => {
    expect(await openAccountRoute(name, params)).toBe(name);
    expectUsableScreen();
  },
);

test('Onboarding mounts for an account with no profile', async () => {
  const {navigation} = await renderInAccount(
    <AccountNavigator hasProfile={false} />,
    {
      actions: [accountSlice.actions.setProfile(null)],
    },
  );

  expect(navigation.getRootState()?.routes[0].name).toBe('Onboarding');
  expectUsableScreen();
});

test('Paywall mounts for an account with no membership', async () => {
  expect(await openAccountRoute('Paywall', undefined, 'none')).toBe('Paywall');
  expectUsableScreen();
});
