import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import type {ComponentType} from 'react';

import {App} from '../../../src/App';
import type {StackParamList} from '../../../src/navigation/routes';
import {Stack} from '../../../src/navigation/stack';
import {createTestServices} from './createTestServices';
import {renderInAccount} from './renderInAccount';

// Sheets, transitions and the resend countdown run on timers.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
afterEach(() => {
  jest.useRealTimers();
});

/** Renders the whole app, signed out. Rendering again with the same `services` is a restart. */
export async function renderSignedOut(services = createTestServices()) {
  await renderAsync(<App services={services} />);
  await act(() => services.firebase.auth.authStateReady());
  return services;
}

export function renderAccountScreen(
  routeName: keyof StackParamList,
  component: ComponentType,
  options?: Parameters<typeof renderInAccount>[1],
) {
  return renderInAccount(
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name={routeName} component={component} />
    </Stack.Navigator>,
    options,
  );
}

export function findText(text: string | RegExp) {
  return screen.findByText(text);
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', {name});
  // fireEventAsync would await the handler, which stays pending while a safety check-in is open.
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function enterText(label: string, text: string) {
  const elements = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(elements[elements.length - 1], text);
}

export async function submitBirthDate(birthDate: string) {
  await pressButton(/^Your date of birth/);
  await enterText('Your date of birth', birthDate);
  await pressButton('Done');
  await pressButton('Continue');
}
