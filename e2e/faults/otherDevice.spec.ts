import type {Page} from '@playwright/test';

import {seedAccount} from '../../dev/seed/seedAccount';
import {getCollection, readDeviceStorage} from '../support/accountData';
import {addSession} from '../support/addSession';
import {runOffline} from '../support/networkFaults';
import {openAppAs} from '../support/signIn';
import {expect, test} from '../support/test';

const TITLE = 'Patient mornings';
const PAGE_SIZE = 20;

/** Returns the document of a downloaded session that `newerCount` newer downloads follow. */
async function addOldDownload(page: Page, newerCount: number) {
  const {uid} = await seedAccount();
  const {id, ...fields} = await addSession(uid, {
    status: 'ready',
    title: TITLE,
    script: [{line: 'Rest here a moment.'}],
  });
  await openAppAs(page, uid);
  const sessions = getCollection(uid, 'sessions');
  await expect.poll(() => readDeviceStorage(page)).toContain(TITLE);
  for (let copyNumber = 1; copyNumber <= newerCount; copyNumber++) {
    const title = `Copy ${copyNumber}`;
    await sessions.add({
      ...fields,
      title,
      createdAt: new Date(fields.createdAt + copyNumber),
    });
    // A session is saved only while it is on the newest page.
    if (copyNumber % PAGE_SIZE === 0) {
      await expect.poll(() => readDeviceStorage(page)).toContain(title);
    }
  }
  return sessions.doc(id);
}

test('the oldest of 61 downloads leaves the device after it is deleted elsewhere', async ({
  page,
}) => {
  const sessionReference = await addOldDownload(page, 60);

  await runOffline(page, () => sessionReference.delete());

  await expect.poll(() => readDeviceStorage(page)).not.toContain(TITLE);
});

test('the oldest of 21 downloads takes the title that it was given elsewhere', async ({
  page,
}) => {
  const sessionReference = await addOldDownload(page, 20);

  await runOffline(page, () => sessionReference.update({title: 'Slow starts'}));

  await expect.poll(() => readDeviceStorage(page)).toContain('Slow starts');
});
