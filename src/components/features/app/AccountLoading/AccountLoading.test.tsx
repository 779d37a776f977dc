import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../../../dev/testing/app/interactions';
import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {AccountLoading} from './AccountLoading';

test('an account that fails to load offers sign-out', async () => {
  await renderInAccount(
    <AccountLoading errorMessage="Not allowed." onRetry={jest.fn()} />,
  );

  await pressButton('Sign out');

  expect(screen.getByText('Sign out of Sotto?')).toBeOnTheScreen();
});
