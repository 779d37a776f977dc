import {getUserPath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';

import {pressButton} from '../support/locators';
import {openNewAccount} from '../support/signIn';
import {test} from '../support/test';
import {captureScreen} from './captureScreen';

const LONGEST_TEXT =
  'I can take up room in a conversation, finish my sentences at my own pace, and trust that what I have noticed is worth saying out loud today.';

test('widget preview', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Affirmations/);
  await page.getByLabel('Widget preview').waitFor();
  await captureScreen(page, 'widget-preview');

  const firestore = getFirestore();
  const affirmations = firestore.collection(getUserPath(uid, 'affirmations'));
  await firestore.recursiveDelete(affirmations);
  const row = await affirmations.add({
    text: LONGEST_TEXT,
    showInWidget: true,
    order: 0,
  });
  await page.getByLabel(`Widget preview: ${LONGEST_TEXT}`).waitFor();
  await captureScreen(page, 'widget-long');

  await row.update({showInWidget: false});
  await page.getByLabel('Widget preview: Tap to add').waitFor();
  await captureScreen(page, 'widget-prompt');
});
