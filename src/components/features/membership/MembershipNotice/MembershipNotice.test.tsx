import {DAY_MS} from '@sotto/domain/time';
import {screen} from '@testing-library/react-native';

import {
  createTestServices,
  TEST_NOW_MS,
} from '../../../../../dev/testing/app/createTestServices';
import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {MembershipNotice} from './MembershipNotice';

test.each([
  ['none', 'Live sessions and resets are free'],
  ['grace', 'Your payment didn’t go through'],
  ['expired', 'Your membership has ended'],
] as const)('status %s shows "%s"', async (status, expectedTitle) => {
  await renderInAccount(<MembershipNotice />, {status});

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test.each(['trial', 'active'] as const)(
  'status %s with 7 days left shows no notice',
  async status => {
    await renderInAccount(<MembershipNotice />, {status});

    expect(screen.queryByRole('button', {name: /membership/})).toBeNull();
  },
);

test('a trial with 2 days left names the date of the first payment', async () => {
  const services = createTestServices();
  services.settings.nowMs.setValue(TEST_NOW_MS + 5 * DAY_MS);

  await renderInAccount(<MembershipNotice />, {services, status: 'trial'});

  expect(screen.getByText(/First payment on March 17, 2027/)).toBeVisible();
});
