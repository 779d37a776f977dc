import {screen} from '@testing-library/react-native';

import {createTestServices} from '../../../../../dev/testing/app/createTestServices';
import {pressButton} from '../../../../../dev/testing/app/interactions';
import {renderSignedOut} from '../../../../../dev/testing/app/renderSignedOut';

test('Try again reopens the app after a render error', async () => {
  const services = createTestServices();
  const failingClock = jest
    .spyOn(services.clock, 'getNow')
    .mockImplementation(() => {
      throw new Error('The clock failed');
    });
  await renderSignedOut(services);
  await screen.findByText('Something went wrong');
  failingClock.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText(/Sessions written from/)).toBeOnTheScreen();
});
