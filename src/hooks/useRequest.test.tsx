import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {changeAppState} from '../../dev/testing/app/interactions';
import {renderInAccount} from '../../dev/testing/app/renderInAccount';
import {useRequest} from './useRequest';

async function renderFailedRequest() {
  const loadData = jest
    .fn<Promise<string>, []>()
    .mockRejectedValueOnce(new Error('Test'))
    .mockResolvedValue('Loaded');
  function Probe() {
    return <Text>{useRequest(loadData).data}</Text>;
  }
  const {services} = await renderInAccount(<Probe />);
  return {loadData, network: services.settings.network};
}

test('a failed request runs again when the app returns to the foreground', async () => {
  await renderFailedRequest();

  await changeAppState('active');

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

test('a request runs again after a reconnection', async () => {
  const {network} = await renderFailedRequest();

  await act(async () => network.setValue('offline'));
  await act(async () => network.setValue('online'));

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

test('a network event with no change does not repeat a request', async () => {
  const {loadData, network} = await renderFailedRequest();

  await act(async () => network.setValue('online'));

  expect(loadData).toHaveBeenCalledTimes(1);
});
