import {act, screen} from '@testing-library/react-native';

import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {OfflineBannerLayout} from './OfflineBannerLayout';

test('the banner is absent while online', async () => {
  await renderInAccount(<OfflineBannerLayout />);

  expect(screen.queryByText(/You’re offline/)).toBeNull();
});

test('the banner appears when the network drops', async () => {
  const {services} = await renderInAccount(<OfflineBannerLayout />);

  act(() => services.settings.network.setValue('offline'));

  expect(screen.getByText(/You’re offline/)).toBeVisible();
});
