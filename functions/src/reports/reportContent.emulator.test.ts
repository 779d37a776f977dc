import {getUserPath} from '@sotto/domain/paths';
import {reportContentContract, type ReportTarget} from '@sotto/domain/reports';
import {expect, test} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {createTestSession} from '../../../dev/testing/server/sessionTestSupport';
import {getReference} from '../platform/documents';

const server = await createTestServer();

async function sendReport(uid: string, target: ReportTarget) {
  await server.callFunction(uid, reportContentContract, {
    reportId: 'report',
    target,
    reason: 'harmful',
    comment: '',
  });
  const report = await getReference(
    getUserPath(uid, 'reports', 'report'),
  ).get();
  return report.data();
}

test("it copies a script's text into a report below the user", async () => {
  const {uid, sessionId, script} = await createTestSession(server);

  const report = await sendReport(uid, {kind: 'script', sessionId});

  expect(report).toMatchObject({
    reason: 'harmful',
    text: expect.stringContaining(script[0].line),
  });
});

test("it copies a guide message's text", async () => {
  const {uid} = await seedAccount();
  const text = 'When did you first notice it?';
  await getReference(
    getUserPath(uid, 'conversations', 'first', 'messages', 'reply'),
  ).set({text});

  const report = await sendReport(uid, {
    kind: 'guideMessage',
    conversationId: 'first',
    messageId: 'reply',
  });

  expect(report).toMatchObject({text});
});

test("it cannot read another account's script", async () => {
  const {uid} = await seedAccount();
  const {sessionId} = await createTestSession(server);

  await expect(
    sendReport(uid, {kind: 'script', sessionId}),
  ).rejects.toMatchObject({code: 'not-found'});
});
