import {getUserPath} from '@sotto/domain/paths';
import {expect, test} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {
  addTestSession,
  listDocumentIds,
} from '../../../dev/testing/server/sessionTestSupport';
import {readBalance} from '../credits/ledger';

// In a file of its own, and so its own project, because its locks would stall other tests.
test('50 concurrent approvals of 4 credits against 30 start exactly 7 renders', async () => {
  const server = await createTestServer();
  const {uid} = await seedAccount({balance: 30});
  const drafts = await Promise.all(
    Array.from({length: 50}, () => addTestSession(server, uid)),
  );

  await Promise.allSettled(drafts.map(draft => draft.approve()));
  // A call that lost to contention tells the user to try again, so each is repeated.
  const outcomes: string[] = [];
  for (const draft of drafts) {
    outcomes.push(
      await draft.approve().then(
        () => 'approved',
        error => error.code,
      ),
    );
  }

  expect(outcomes.sort()).toEqual([
    ...Array(7).fill('approved'),
    ...Array(43).fill('insufficient-credits'),
  ]);
  expect(await readBalance(uid)).toBe(2);
  expect(await listDocumentIds(getUserPath(uid, 'renderJobs'))).toHaveLength(7);
});
