import {readFileSync} from 'node:fs';
import path from 'node:path';

import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {getFirestore} from 'firebase-admin/firestore';
import {FieldValue, type FirestoreError, setLogLevel} from 'firebase/firestore';
import {afterAll, beforeEach} from 'vitest';

import {getReference} from '../../../functions/src/platform/documents';
import {PROJECT_ROOT} from '../../../tools/projectRoot';
import {PROFILE, STARTER_AFFIRMATIONS} from './validDocuments';

export const RULES_SOURCE = readFileSync(
  path.join(PROJECT_ROOT, 'firestore.rules'),
  'utf8',
);

const PRECONDITIONS = {
  'users/owner': PROFILE,
  ...STARTER_AFFIRMATIONS,
  'users/owner/state/entitlement': {status: 'active'},
  'users/other/state/entitlement': {status: 'active'},
  'users/owner/capsules/delivered': {status: 'delivered'},
  'libraryItems/published': {isPublished: true},
};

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
  const batch = getFirestore().batch();
  for (const [documentPath, fields] of Object.entries(documents)) {
    batch.set(getReference(documentPath), resolveServerTimestamps(fields));
  }
  await batch.commit();
}

/** Writes every document that a rule depends on, except the one at `testedPath`. */
export function seedPreconditions(testedPath: string) {
  return seedDocuments(
    Object.fromEntries(
      Object.entries(PRECONDITIONS).filter(
        ([documentPath]) => documentPath !== testedPath,
      ),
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
