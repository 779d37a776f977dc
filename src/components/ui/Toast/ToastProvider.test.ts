import {act, renderHook, screen} from '@testing-library/react-native';

import {useToast} from '../../../hooks/useToast';
import {ToastProvider} from './ToastProvider';

test.each([
  ['showToast', 3000],
  ['showErrorToast', 6000],
] as const)('%s shows its message for %i ms', (functionName, durationMs) => {
  const {result} = renderHook(useToast, {wrapper: ToastProvider});

  act(() => result.current[functionName]('Saved'));
  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));

  expect(screen.queryByText('Saved')).toBeNull();
});
