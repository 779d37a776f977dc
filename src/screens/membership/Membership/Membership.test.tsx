import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {Membership} from './Membership';

test.each([
  [
    'none',
    'Live sessions and resets are free',
    'Credits come with a membership',
  ],
  ['trial', 'First payment on March 17, 2027', '100 more on March 17, 2027'],
  ['active', 'Renews on March 17, 2027', '100 more on March 17, 2027'],
  [
    'grace',
    'Full access until April 2, 2027',
    '100 more with your next payment',
  ],
  [
    'expired',
    'Last period ended on March 17, 2027',
    'Kept for when you come back',
  ],
] as const)(
  'status %s shows "%s" and "%s"',
  async (status, summary, nextGrant) => {
    await renderRoute('Membership', Membership, {status});

    expect(screen.getByText(summary)).toBeVisible();
    expect(screen.getByText(nextGrant)).toBeVisible();
  },
);

test.each([
  ['active', /Membership restored/],
  ['expired', /that membership has ended/],
])('restoring an %s subscription says so', async (status, expectedMessage) => {
  const {services} = await renderRoute('Membership', Membership, {
    status: 'none',
  });
  await services.billing.purchase('sotto.monthly');
  serveFunctions({validateReceipt: () => ({status})});

  await pressButton('Restore purchases');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
