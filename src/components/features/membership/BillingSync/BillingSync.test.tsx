import {act, waitFor} from '@testing-library/react-native';

import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {serveFunctions} from '../../../../../dev/testing/app/serveFunctions';
import {BillingSync} from './BillingSync';

test('a store update that arrives offline is sent on reconnection', async () => {
  const validateReceipt = jest.fn(() => ({status: 'trial'}));
  serveFunctions({validateReceipt});
  const {services} = await renderInAccount(<BillingSync />);
  const receipt = await services.billing.purchase('sotto.monthly');
  await act(async () => services.settings.network.setValue('offline'));
  await act(() => services.billing.updateSubscription('cancelled'));
  expect(validateReceipt).not.toHaveBeenCalled();

  await act(async () => services.settings.network.setValue('online'));

  await waitFor(() => expect(validateReceipt).toHaveBeenCalledWith({receipt}));
});
