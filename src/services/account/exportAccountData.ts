import type {Profile} from '@sotto/domain/profile';
import {getLocalDate} from '@sotto/domain/time';

import type {AccountScope} from '../AccountScope';
import {readCapsuleBody} from '../capsules/readCapsuleBody';
import {type ExportedRow, readAllRows} from './readAllRows';

const FORMAT_VERSION = 1;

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

async function readConversations(scope: AccountScope): Promise<ExportedRow[]> {
  const conversations = await readAllRows(scope, 'conversations');
  for (const conversation of conversations) {
    conversation.messages = await readAllRows(
      scope,
      'conversations',
      conversation.id,
      'messages',
    );
  }
  return conversations;
}

async function readCapsules(scope: AccountScope): Promise<ExportedRow[]> {
  const capsules = await readAllRows(scope, 'capsules');
  for (const capsule of capsules.filter(({status}) => status !== 'sealed')) {
    capsule.body = await readCapsuleBody(scope, capsule.id);
  }
  return capsules;
}

/** Reads as the user, so the rules withhold the body of a sealed capsule here too. */
export async function exportAccountData(
  scope: AccountScope,
  profile: Profile,
): Promise<void> {
  const {clock, firebase, sharing} = scope;
  const collections = {
    ...(await readFlatCollections(scope)),
    conversations: await readConversations(scope),
    capsules: await readCapsules(scope),
  };
  const accountData = {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(clock.getNow()),
    email: firebase.auth.currentUser?.email,
    profile: {...profile, createdAt: new Date(profile.createdAt)},
    ...collections,
  };
  await sharing.shareFile({
    name: `sotto-${getLocalDate(clock.getNow(), profile.timezone)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(accountData, null, 2),
  });
}
