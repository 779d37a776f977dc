import {calculateSessionCost} from '@sotto/domain/credits';
import {AppError} from '@sotto/domain/errors';
import {
  type DraftScript,
  draftScriptSchema,
  getScriptPath,
  getSessionPath,
  type Session,
  sessionSchema,
} from '@sotto/domain/sessions';
import type {Transaction} from 'firebase-admin/firestore';

import {getReference, readDocument} from '../platform/documents';

/** The two documents of a session, which are created and deleted together. */
export interface SessionDocuments {
  session: Session;
  draftScript: DraftScript;
}

const DRAFT_STATE = {
  status: 'draft',
  attemptNumber: 0,
  renderProgress: 0,
  audioPath: null,
  durationSec: null,
  ratingBefore: null,
  ratingAfter: null,
} as const;

export function createDraftSession(
  fields: Omit<Session, keyof typeof DRAFT_STATE | 'creditCost'>,
): Session {
  const creditCost =
    fields.source === 'program' ? 0 : calculateSessionCost(fields.lengthMin);
  return {...fields, ...DRAFT_STATE, creditCost};
}

export function listSessionPaths(uid: string, sessionId: string): string[] {
  return [getSessionPath(uid, sessionId), getScriptPath(uid, sessionId)];
}

export function readSession(
  transaction: Transaction,
  uid: string,
  sessionId: string,
): Promise<Session | null> {
  return readDocument(
    getSessionPath(uid, sessionId),
    sessionSchema,
    transaction,
  );
}

export async function requireSessionDocuments(
  transaction: Transaction,
  uid: string,
  sessionId: string,
): Promise<SessionDocuments> {
  const [session, draftScript] = await Promise.all([
    readSession(transaction, uid, sessionId),
    readDocument(getScriptPath(uid, sessionId), draftScriptSchema, transaction),
  ]);
  if (session === null || draftScript === null) {
    throw new AppError('not-found', `sessionId=${sessionId} does not exist`);
  }
  return {session, draftScript};
}

export function assertIsDraft({id, status}: Session): void {
  if (status !== 'draft') {
    throw new AppError(
      'session-not-editable',
      `sessionId=${id} has status=${status}, expected draft`,
    );
  }
}

export function writeSessionDocuments(
  transaction: Transaction,
  uid: string,
  {session, draftScript}: SessionDocuments,
): void {
  const {id, createdAt, ...fields} = session;
  transaction.set(getReference(getSessionPath(uid, id)), {
    ...fields,
    createdAt: new Date(createdAt),
  });
  transaction.set(getReference(getScriptPath(uid, id)), draftScript);
}

export function updateSession(
  transaction: Transaction,
  uid: string,
  sessionId: string,
  changes: Partial<Omit<Session, 'id' | 'createdAt'>>,
): void {
  transaction.update(getReference(getSessionPath(uid, sessionId)), changes);
}

export function updateScript(
  transaction: Transaction,
  uid: string,
  sessionId: string,
  changes: Partial<DraftScript>,
): void {
  transaction.update(getReference(getScriptPath(uid, sessionId)), changes);
}
