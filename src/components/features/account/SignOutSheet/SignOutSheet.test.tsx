import {screen} from '@testing-library/react-native';

import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {practiceSlice} from '../../../../store/practice/practiceSlice';
import {SignOutSheet} from './SignOutSheet';

test('the sheet warns about unsynced items', async () => {
  const queuedItem = {date: '2027-03-10', programDay: null};

  await renderInAccount(<SignOutSheet isVisible onClose={() => {}} />, {
    actions: [practiceSlice.actions.setQueuedItems([queuedItem, queuedItem])],
  });

  expect(await screen.findByText('2 entries haven’t synced')).toBeOnTheScreen();
});
