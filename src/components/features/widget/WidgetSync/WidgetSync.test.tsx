import {WIDGET_URL} from '@sotto/domain/widget';
import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createTestServices} from '../../../../../dev/testing/app/createTestServices';
import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {renderRoute} from '../../../../../dev/testing/app/renderRoute';
import {accountSlice} from '../../../../store/account/accountSlice';
import {WidgetSync} from './WidgetSync';

const {setAffirmations} = accountSlice.actions;
const FIRST = {id: 'a', text: 'First', showInWidget: true, order: 0};
const SECOND = {id: 'b', text: 'Second', showInWidget: true, order: 1};
const UNFLAGGED = {id: 'c', text: 'Third', showInWidget: false, order: 2};

function renderSync() {
  return renderInAccount(<WidgetSync />, {
    actions: [setAffirmations([FIRST, SECOND, UNFLAGGED])],
  });
}

function renderNavigator(services = createTestServices()) {
  return renderRoute('Tabs', WidgetSync, {services});
}

function setLaunchUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

async function emitUrl(url: string) {
  const {calls} = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({url})));
}

beforeEach(() => {
  setLaunchUrl(null);
  jest.mocked(Linking.addEventListener).mockClear();
});

test('a launch sends the flagged affirmations to the widget', async () => {
  const {services} = await renderSync();

  expect(services.widget.updates).toEqual([['First', 'Second']]);
});

test.each([
  ['editing', [{...FIRST, text: 'Edited'}, SECOND], ['Edited', 'Second']],
  ['reordering', [SECOND, FIRST], ['Second', 'First']],
  [
    'flagging',
    [FIRST, SECOND, {...UNFLAGGED, showInWidget: true}],
    ['First', 'Second', 'Third'],
  ],
  ['unflagging', [{...FIRST, showInWidget: false}, SECOND], ['Second']],
  ['deleting', [SECOND], ['Second']],
])('%s an affirmation requests an update', async (_, rows, expectedTexts) => {
  const {services, store} = await renderSync();

  await act(async () => store.dispatch(setAffirmations(rows)));

  expect(services.widget.updates[1]).toEqual(expectedTexts);
});

test('editing an unflagged affirmation requests no update', async () => {
  const {services, store} = await renderSync();
  const rows = [FIRST, SECOND, {...UNFLAGGED, text: 'Edited'}];

  await act(async () => store.dispatch(setAffirmations(rows)));

  expect(services.widget.updates).toHaveLength(1);
});

test('a tap opens Affirmations while the app runs', async () => {
  const {navigation} = await renderNavigator();

  await emitUrl(WIDGET_URL);

  expect(navigation.getCurrentRoute()?.name).toBe('Affirmations');
});

test('a tap opens Affirmations on a cold start', async () => {
  setLaunchUrl(WIDGET_URL);

  const {navigation} = await renderNavigator();

  expect(navigation.getCurrentRoute()?.name).toBe('Affirmations');
});

test('the launch URL is not opened again after a sign-out', async () => {
  setLaunchUrl(WIDGET_URL);
  const {services} = await renderNavigator();
  await screen.unmountAsync();

  const {navigation} = await renderNavigator(services);

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

test('another URL is ignored', async () => {
  const {navigation} = await renderNavigator();

  await emitUrl('trackplayer://notification.click');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});
