import {hasErrorCode} from '@sotto/domain/errors';
import {splitIntoBatches} from '@sotto/domain/lists';
import type {Profile} from '@sotto/domain/profile';
import {getLocalDate} from '@sotto/domain/time';

import type {TextFile} from '../../device/sharing';
import type {AccountScope} from '../AccountScope';
import {readCapsuleBody} from '../capsules/readCapsuleBody';
import {type ExportedRow, readAllRows} from './readAllRows';

const FORMAT_VERSION = 1;
const MAX_CONCURRENT_READ_COUNT = 20;

const FLAT_COLLECTION_IDS = [
  'affirmations',
  'sessions',
  'scripts',
  'reflections',
  'favourites',
  'reports',
  'ledger',
  'state',
];

async function readFlatCollections(
  scope: AccountScope,
): Promise<Record<string, ExportedRow[]>> {
  const entries = await Promise.all(
    FLAT_COLLECTION_IDS.map(async id => [id, await readAllRows(scope, id)]),
  );
  return Object.fromEntries(entries);
}

async function mapInBatches<Result>(
  rows: ExportedRow[],
  readDetails: (row: ExportedRow) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(rows, MAX_CONCURRENT_READ_COUNT)) {
    results.push(...(await Promise.all(batch.map(readDetails))));
  }
  return results;
}

/** Null for a conversation that was deleted during the export, whose messages the rules withhold. */
async function addMessages(
  scope: AccountScope,
  conversation: ExportedRow,
): Promise<ExportedRow | null> {
  try {
    const messages = await readAllRows(
      scope,
      `conversations/${conversation.id}/messages`,
    );
    return {...conversation, messages};
  } catch (error) {
    if (hasErrorCode(error, 'permission-denied')) {
      return null;
    }
    throw error;
  }
}

async function readConversations(scope: AccountScope): Promise<ExportedRow[]> {
  const conversations = await mapInBatches(
    await readAllRows(scope, 'conversations'),
    conversation => addMessages(scope, conversation),
  );
  return conversations.filter(conversation => conversation !== null);
}

async function readCapsules(scope: AccountScope): Promise<ExportedRow[]> {
  return mapInBatches(await readAllRows(scope, 'capsules'), async capsule =>
    capsule.status === 'sealed'
      ? capsule
      : {...capsule, body: await readCapsuleBody(scope, capsule.id)},
  );
}

/** Reads as the user, so the rules withhold the body of a sealed capsule here too. */
export async function createExportFile(
  scope: AccountScope,
  profile: Profile,
): Promise<TextFile> {
  const {clock, firebase} = scope;
  const [flatCollections, conversations, capsules] = await Promise.all([
    readFlatCollections(scope),
    readConversations(scope),
    readCapsules(scope),
  ]);
  const accountData = {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(clock.getNow()),
    email: firebase.auth.currentUser?.email,
    profile: {...profile, createdAt: new Date(profile.createdAt)},
    ...flatCollections,
    conversations,
    capsules,
  };
  return {
    name: `sotto-${getLocalDate(clock.getNow(), profile.timezone)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(accountData, null, 2),
  };
}
