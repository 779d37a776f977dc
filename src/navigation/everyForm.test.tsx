import {screen} from '@testing-library/react-native';

import {createSessionSummary} from '../../dev/testing/app/createSessionSummary';
import {
  createTestServices,
  type TestServices,
} from '../../dev/testing/app/createTestServices';
import {enterText, pressButton} from '../../dev/testing/app/interactions';
import {renderInAccount} from '../../dev/testing/app/renderInAccount';
import {sessionsSlice} from '../store/sessions/sessionsSlice';
import {AccountNavigator} from './AccountNavigator';

const TEXT = 'Half a thought 🌙';

interface Form {
  fieldLabel: string;
  route: {name: string; params?: object};
  /** The buttons that lead from `route` to the field. */
  buttonNames?: (string | RegExp)[];
}

const FORMS: Form[] = [
  {
    route: {name: 'Affirmations'},
    buttonNames: ['Add an affirmation'],
    fieldLabel: 'Affirmation',
  },
  {route: {name: 'CapsuleEditor'}, fieldLabel: 'Your letter'},
  {
    route: {name: 'Create'},
    buttonNames: ['Continue'],
    fieldLabel: 'Your intention',
  },
  {route: {name: 'Focus'}, fieldLabel: 'Your focus'},
  {route: {name: 'Guide'}, fieldLabel: 'Message'},
  {route: {name: 'ProgramStart'}, fieldLabel: 'Your focus'},
  {route: {name: 'Reflection'}, fieldLabel: 'Your answer'},
  {
    route: {name: 'Tabs', params: {screen: 'MySessions'}},
    buttonNames: [/^Options for/, 'Rename'],
    fieldLabel: 'Title',
  },
];

async function openForm(
  {route, buttonNames = [], fieldLabel}: Form,
  services: TestServices,
) {
  await renderInAccount(<AccountNavigator hasProfile />, {
    services,
    initialState: {routes: [route]},
    actions: [
      sessionsSlice.actions.setRecentSessions([createSessionSummary()]),
    ],
  });
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
  return screen.findByLabelText(fieldLabel);
}

async function typeAndCloseApp(form: Form) {
  const services = createTestServices();
  await openForm(form, services);
  await enterText(form.fieldLabel, TEXT);
  await screen.unmountAsync();
  return services;
}

describe.each(FORMS)('$fieldLabel on $route.name', form => {
  test('keeps its text after a restart', async () => {
    const services = await typeAndCloseApp(form);

    expect(await openForm(form, services)).toHaveDisplayValue(TEXT);
  });

  test('does not show its text to another account', async () => {
    const services = await typeAndCloseApp(form);

    expect(
      await openForm(form, {...services, uid: 'next-user'}),
    ).not.toHaveDisplayValue(TEXT);
  });
});
