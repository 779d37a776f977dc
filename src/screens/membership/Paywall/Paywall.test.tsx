import {AppError} from '@sotto/domain/errors';
import {act, screen} from '@testing-library/react-native';

import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {pressButton} from '../../../../dev/testing/app/interactions';
import {createEntitlementAction} from '../../../../dev/testing/app/renderInAccount';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {createNativeBilling} from '../../../device/native/billing';
import {Paywall} from './Paywall';

function renderPaywall(services = createTestServices()) {
  return renderRoute('Paywall', Paywall, {services, status: 'none'});
}

test('the trial offer states the price from the store and the renewal terms', async () => {
  await renderPaywall();

  expect(
    await screen.findByText(
      /Free for 7 days, then \$14\.99 a month\. Renews until you cancel/,
    ),
  ).toBeVisible();
});

test('a returning subscriber is offered no trial', async () => {
  const services = createTestServices();
  await services.billing.purchase('sotto.monthly');

  await renderRoute('Paywall', Paywall, {services, status: 'expired'});

  expect(await screen.findByRole('button', {name: 'Subscribe'})).toBeEnabled();
  expect(screen.queryByText(/free|30 credits/i)).toBeNull();
});

test('the release adapter reports the store as unavailable', async () => {
  const services = createTestServices();

  await renderPaywall({
    ...services,
    billing: {...services.billing, ...createNativeBilling()},
  });

  expect(await screen.findByText(/We can’t reach the store/)).toBeVisible();
});

test('purchase and restore are disabled while offline', async () => {
  const {services} = await renderPaywall();

  await act(async () => services.settings.network.setValue('offline'));

  expect(screen.getByRole('button', {name: 'Start free trial'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Restore'})).toBeDisabled();
});

test('a restore with no purchase says so', async () => {
  await renderPaywall();

  await pressButton('Restore');

  expect(
    await screen.findByText(/no Sotto purchase to restore/),
  ).toBeOnTheScreen();
});

test('a purchase that did not reach the server is confirmed with no second purchase', async () => {
  const {services} = await renderPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase');
  await pressButton('Start free trial');
  await screen.findByText(/Your purchase is saved/);

  serveFunctions({validateReceipt: () => ({status: 'trial'})});
  await pressButton('Confirm purchase');

  expect(
    await screen.findByText('Your free trial has started.'),
  ).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a receipt that the server refuses shows the reason', async () => {
  serveFunctions({
    validateReceipt: () => new AppError('receipt-invalid', 'Unknown token'),
  });
  await renderPaywall();

  await pressButton('Start free trial');

  expect(
    await screen.findByText('The store couldn’t confirm that purchase.'),
  ).toBeVisible();
});

test('the Paywall closes when the account gains access', async () => {
  const {store, navigation} = await renderPaywall();

  await act(async () => store.dispatch(createEntitlementAction('trial')));

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

test('a member who opens the Paywall gets the Membership screen', async () => {
  const {navigation} = await renderRoute('Paywall', Paywall, {
    status: 'active',
  });

  expect(navigation.getCurrentRoute()?.name).toBe('Membership');
});
