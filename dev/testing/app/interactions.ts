import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

export function flushPromises() {
  return new Promise<void>(resolve => setImmediate(resolve));
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, {name});
  // fireEventAsync would await the handler, which stays pending while a safety check-in is open.
  await act(async () => {
    fireEvent.press(control);
    await flushPromises();
  });
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Of several fields with one label, the last is on the top screen or sheet. */
export async function enterText(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(fields[fields.length - 1], text);
}

export async function submitBirthDate(birthDate: string) {
  await pressButton(/^Your date of birth/);
  await enterText('Your date of birth', birthDate);
  await pressButton('Done');
  await pressButton('Continue');
}

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Notifies the listeners that are still subscribed to the preset's AppState mock. */
export function changeAppState(appState: AppStateStatus) {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  return act(async () => {
    calls
      .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
      .forEach(([, listener]) => listener(appState));
    await flushPromises();
  });
}
