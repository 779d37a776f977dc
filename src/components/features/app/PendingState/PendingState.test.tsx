import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {PendingState} from './PendingState';

function renderPendingState(errorMessage: string | null, retry = () => {}) {
  return renderInAccount(
    <PendingState
      resource={{errorMessage, retry}}
      offlineMessage="Reconnect to browse."
    />,
  );
}

test('shows a skeleton while there is no error', async () => {
  await renderPendingState(null);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('an error offers a retry', async () => {
  const retry = jest.fn();
  await renderPendingState('It failed.', retry);

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(retry).toHaveBeenCalledTimes(1);
});

test('being offline takes precedence over an error', async () => {
  const {services} = await renderPendingState('It failed.');

  act(() => services.settings.network.setValue('offline'));

  expect(screen.getByText('Reconnect to browse.')).toBeVisible();
});
