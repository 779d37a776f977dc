import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {LoadingState} from './LoadingState';

function renderAfterDelay(delayMs: number) {
  const onRetry = jest.fn();
  render(<LoadingState onRetry={onRetry} />);
  act(() => jest.advanceTimersByTime(delayMs));
  return onRetry;
}

test('no retry is offered before 10 seconds', () => {
  renderAfterDelay(9_999);

  expect(screen.queryByRole('button')).toBeNull();
});

test('the retry offered at 10 seconds calls onRetry', () => {
  const onRetry = renderAfterDelay(10_000);

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('a retry restarts the timeout', () => {
  renderAfterDelay(10_000);

  fireEvent.press(screen.getByRole('button'));
  expect(screen.queryByRole('button')).toBeNull();
  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByRole('button')).toBeOnTheScreen();
});
