import {act} from '@testing-library/react-native';

import {renderRoute} from '../../dev/testing/app/renderRoute';
import {replaceOwnRoute} from './replaceOwnRoute';
import type {ScreenProps} from './routes';

test('a covered screen replaces itself and leaves the screen above it', async () => {
  let openReview: () => void;
  function Create({navigation}: ScreenProps<'Create'>) {
    openReview = () =>
      replaceOwnRoute(navigation, 'ScriptReview', {sessionId: 'draft'});
    return null;
  }
  const {navigation} = await renderRoute('Create', Create);
  await act(async () => navigation.navigate('Membership'));

  await act(async () => openReview());

  expect(navigation.getRootState()?.routes.map(({name}) => name)).toEqual([
    'Tabs',
    'ScriptReview',
    'Membership',
  ]);
});
