import {readFileSync} from 'node:fs';
import path from 'node:path';

import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {FieldValue, type FirestoreError, setLogLevel} from 'firebase/firestore';
import {afterAll, beforeEach} from 'vitest';

import {getReference} from '../../../functions/src/platform/documents';
import {PROJECT_ROOT} from '../../../tools/projectRoot';

export const RULES_SOURCE = readFileSync(
  path.join(PROJECT_ROOT, 'firestore.rules'),
  'utf8',
);

/** Clients under firestore.rules, with the uids `owner` and `other`. Each test starts on an empty database. */
export async function createRulesEnvironment() {
  // The SDK logs every refused write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: process.env.GCLOUD_PROJECT,
    firestore: {rules: RULES_SOURCE},
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
  return {
    owner: environment.authenticatedContext('owner').firestore(),
    otherUser: environment.authenticatedContext('other').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
}

/** The Admin SDK cannot write the client SDK's serverTimestamp(). */
function resolveServerTimestamps(fields: object) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value instanceof FieldValue ? new Date() : value,
    ]),
  );
}

/** Writes documents by path through the Admin SDK, which bypasses the rules. */
export async function seedDocuments(documents: Record<string, object>) {
  await Promise.all(
    Object.entries(documents).map(([documentPath, fields]) =>
      getReference(documentPath).set(resolveServerTimestamps(fields)),
    ),
  );
}

/** False when the rules refuse `request`. Any other failure is rethrown. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as FirestoreError).code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}
