import {Linking, Platform} from 'react-native';

import {openSubscriptionPage} from './openSubscriptionPage';

test('openSubscriptionPage opens the store of the platform', async () => {
  const expectedHost = Platform.select({
    ios: 'apps.apple.com',
    default: 'play.google.com',
  });

  await openSubscriptionPage();

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(`https://${expectedHost}/`),
  );
});

test('openSubscriptionPage rejects with store-unavailable when no app opens the page', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

  await expect(openSubscriptionPage()).rejects.toMatchObject({
    code: 'store-unavailable',
  });
});
