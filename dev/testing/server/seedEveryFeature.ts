import {requestCodeContract} from '@sotto/domain/auth';
import {deleteConversationContract} from '@sotto/domain/guide';
import {getPresencePath} from '@sotto/domain/live';
import {registerPushDeviceContract} from '@sotto/domain/notifications';
import {getUserPath} from '@sotto/domain/paths';
import {reportContentContract} from '@sotto/domain/reports';

import {getReference} from '../../../functions/src/platform/documents';
import {seedAccount} from '../../seed/seedAccount';
import {seedCapsuleHistory} from '../../seed/seedCapsuleHistory';
import {seedGuideHistory} from '../../seed/seedGuideHistory';
import {seedPracticeHistory} from '../../seed/seedPracticeHistory';
import {createTestClone} from './createTestClone';
import type {TestServer} from './createTestServer';
import {
  addTestSession,
  FAKE_RENDER_RESULT,
  listDocumentIds,
} from './sessionTestSupport';

/** Creates a member who has data in every feature. A new feature adds its data here. */
export async function seedEveryFeature(server: TestServer) {
  const {uid, email} = await seedAccount({status: 'active'});
  await server.callFunction(null, requestCodeContract, {email});
  const session = await addTestSession(server, uid);
  await session.approve();
  await session.render(async () => FAKE_RENDER_RESULT);
  await server.callFunction(uid, reportContentContract, {
    reportId: 'report-1',
    target: {kind: 'script', sessionId: session.sessionId},
    reason: 'other',
    comment: 'The second line is unclear.',
  });
  await createTestClone(server, uid).enroll();
  await seedPracticeHistory(uid);
  await seedCapsuleHistory(uid);
  await server.callFunction(uid, registerPushDeviceContract, {
    token: 'token-1',
    scheduledCapsuleIds: [],
  });
  await seedGuideHistory(uid);
  const [conversationId] = await listDocumentIds(
    getUserPath(uid, 'conversations'),
  );
  await server.callFunction(uid, deleteConversationContract, {conversationId});
  await getReference(getUserPath(uid, 'favourites', 'item-1')).set({
    createdAt: new Date(),
  });
  await getReference(getPresencePath(uid)).set({
    roomId: '2027-01-08_morning_0',
    seenAt: new Date(),
  });
  return {uid, email};
}
