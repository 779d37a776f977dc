import type {EntitlementStatus} from '@sotto/domain/entitlement';
import {getAuth} from 'firebase-admin/auth';

import {systemClock} from '../../src/device/clock';
import {seedAccount, seedAuthUser} from './seedAccount';
import {seedCapsuleHistory} from './seedCapsuleHistory';
import {seedGuideHistory} from './seedGuideHistory';
import {seedPracticeHistory} from './seedPracticeHistory';
import {seedSessionHistory} from './seedSessionHistory';
import type {TestLoginName} from './testLoginLabels';

interface TestLogin {
  status: EntitlementStatus;
  historySeeders: ((uid: string) => Promise<void>)[];
}

const TEST_LOGINS: Record<Exclude<TestLoginName, 'new'>, TestLogin> = {
  trial: {status: 'trial', historySeeders: []},
  member: {
    status: 'active',
    historySeeders: [
      seedSessionHistory,
      seedPracticeHistory,
      seedCapsuleHistory,
      seedGuideHistory,
    ],
  },
  expired: {status: 'expired', historySeeders: [seedSessionHistory]},
};

/** Creates the login on first use. `new` is a different user every time. */
export async function getTestLoginUid(
  loginName: TestLoginName,
): Promise<string> {
  if (loginName === 'new') {
    return (await seedAuthUser()).uid;
  }
  const email = `${loginName}@sotto.example`;
  const [existingUser] = (await getAuth().getUsers([{email}])).users;
  if (existingUser) {
    return existingUser.uid;
  }
  const {status, historySeeders} = TEST_LOGINS[loginName];
  const {uid} = await seedAccount({
    status,
    email,
    timezone: systemClock.getTimezone(),
  });
  for (const seedHistory of historySeeders) {
    await seedHistory(uid);
  }
  return uid;
}
