import {act, waitFor} from '@testing-library/react-native';

import {answerFunctionCalls} from '../../../../../dev/testing/app/membership';
import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {BillingSync} from './BillingSync';

test('a store update that arrives offline is sent on reconnection', async () => {
  const fetch = answerFunctionCalls({result: {status: 'trial'}});
  const {services} = await renderInAccount(<BillingSync />);
  await services.billing.purchase('sotto.monthly');
  await act(async () => services.settings.network.setValue('offline'));
  await act(() => services.billing.updateSubscription('cancelled'));
  expect(fetch).not.toHaveBeenCalled();

  await act(async () => services.settings.network.setValue('online'));

  await waitFor(() =>
    expect(fetch).toHaveBeenCalledWith(
      expect.stringContaining('validateReceipt'),
      expect.anything(),
    ),
  );
});
