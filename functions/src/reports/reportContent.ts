import {AppError} from '@sotto/domain/errors';
import {getUserPath} from '@sotto/domain/paths';
import type {reportContentContract, ReportTarget} from '@sotto/domain/reports';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {getScriptPath, sessionScriptSchema} from '@sotto/domain/sessions';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {readMessage} from '../guide/storedMessages';
import type {UserContext} from '../platform/context';
import {getReference, hasDocument, readDocument} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {consumeUserRateLimit} from '../platform/userRateLimits';

const scriptTextSchema = sessionScriptSchema.transform(({script}) =>
  script.map(({line}) => line).join('\n'),
);
const messageTextSchema = z
  .object({text: z.string()})
  .transform(({text}) => text);

function readReportedText(
  transaction: Transaction,
  uid: string,
  target: ReportTarget,
): Promise<string | null> {
  if (target.kind === 'script') {
    const scriptPath = getScriptPath(uid, target.sessionId);
    return readDocument(scriptPath, scriptTextSchema, transaction);
  }
  return readMessage(uid, target, messageTextSchema, transaction);
}

/** The report holds a copy of the text, and lies below the user so that account deletion removes it. */
export function reportContent(
  {uid, nowMs}: UserContext,
  {reportId, ...report}: ParsedRequest<typeof reportContentContract>,
): Promise<CallableResponse<typeof reportContentContract>> {
  const reportPath = getUserPath(uid, 'reports', reportId);
  return runUserTransaction(uid, async transaction => {
    if (await hasDocument(reportPath, transaction)) {
      return {};
    }
    const text = await readReportedText(transaction, uid, report.target);
    if (text === null) {
      throw new AppError(
        'not-found',
        `The target of kind=${report.target.kind} does not exist`,
      );
    }
    await consumeUserRateLimit(transaction, {uid, nowMs}, 'report');
    transaction.create(getReference(reportPath), {
      ...report,
      text,
      createdAt: new Date(nowMs),
    });
    return {};
  });
}
