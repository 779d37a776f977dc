import {describe, expect, test} from 'vitest';

import {
  createRulesEnvironment,
  isAllowed,
  RULES_SOURCE,
  seedDocuments,
  seedPreconditions,
} from '../../../dev/testing/rules/createRulesEnvironment';
import {
  getCollectionName,
  listRuleCollections,
} from '../../../dev/testing/rules/listRuleCollections';
import {
  AFFIRMATION,
  FAVOURITE,
  PRESENCE,
  PROFILE,
  SESSION,
} from '../../../dev/testing/rules/validDocuments';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {findDocumentsContaining} from '../../../dev/testing/server/findDocumentsContaining';
import {seedEveryFeature} from '../../../dev/testing/server/seedEveryFeature';

type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';
type MatrixRow = [
  path: string,
  owner: Operation[],
  otherUser: Operation[],
  fields?: object,
];

const NONE: Operation[] = [];
const GET: Operation[] = ['get'];
const READ: Operation[] = ['get', 'list'];
const WRITE: Operation[] = ['create', 'update', 'delete'];

const FILE_OWNER_PATHS = [
  'users/owner/sessions/id',
  'users/owner/conversations/id',
  'users/owner/cloneSubmissions/id',
  'libraryItems/published',
  'voices/id',
  'music/id',
  'resetClips/id',
  'liveEvents/id',
  'liveSessions/id',
];

/** What two members may do with each document. A signed-out caller and a deleted account may do nothing. */
const MATRIX: MatrixRow[] = [
  ['users/owner', ['get', 'create', 'update'], NONE, PROFILE],
  ['users/owner/affirmations/id', [...READ, ...WRITE], NONE, AFFIRMATION],
  ['users/owner/favourites/id', [...READ, ...WRITE], NONE, FAVOURITE],
  ['users/owner/sessions/id', [...READ, 'update'], NONE, SESSION],
  ['users/owner/scripts/id', READ, NONE],
  ['users/owner/state/entitlement', READ, NONE],
  ['users/owner/state/balance', READ, NONE],
  ['users/owner/state/voiceClone', READ, NONE],
  ['users/owner/ledger/id', READ, NONE],
  ['users/owner/reflections/id', READ, NONE],
  ['users/owner/conversations/id', READ, NONE],
  ['users/owner/conversations/id/messages/id', READ, NONE],
  ['users/owner/conversationDeletions/id', GET, NONE],
  ['users/owner/capsules/id', READ, NONE],
  ['users/owner/capsuleBodies/delivered', GET, NONE],
  ['users/owner/private/id', NONE, NONE],
  ['users/owner/renderJobs/id', NONE, NONE],
  ['users/owner/sessionDeletionJobs/id', NONE, NONE],
  ['users/owner/enrollmentJobs/id', NONE, NONE],
  ['users/owner/cloneSubmissions/id', NONE, NONE],
  ['users/owner/reports/id', READ, NONE],

  ['libraryItems/id', READ, READ, {isPublished: true}],
  ['libraryItems/published/scripts/id', GET, GET],
  ['voices/id', READ, READ],
  ['music/id', READ, READ],
  ['resetClips/id', READ, READ],
  ['resetClips/id/scripts/id', GET, GET],
  ['liveEvents/id', READ, READ],
  ['liveEvents/id/scripts/id', GET, GET],
  ['liveSessions/id', NONE, NONE],
  ['liveSessions/id/scripts/id', GET, GET],
  ['listenerCounts/id', READ, READ],
  ['livePresence/owner', WRITE, NONE, PRESENCE],

  ['accountDeletions/id', NONE, NONE],
  ['catalogSettings/id', NONE, NONE],
  ['liveRooms/id', NONE, NONE],
  ['rateLimits/id', NONE, NONE],
  ['receipts/id', NONE, NONE],
  ['signInCodes/id', NONE, NONE],

  ...FILE_OWNER_PATHS.flatMap((ownerPath): MatrixRow[] => [
    [`${ownerPath}/files/id`, NONE, NONE],
    [`${ownerPath}/files/id/chunks/id`, NONE, NONE],
  ]),
];

const clients = await createRulesEnvironment();

async function listAllowedOperations(
  client: typeof clients.owner,
  path: string,
  fields: object = {value: 1},
) {
  const document = client.doc(path);
  const listQuery =
    document.parent.id === 'libraryItems'
      ? document.parent.where('isPublished', '==', true)
      : document.parent;

  await seedPreconditions(path);
  const isCreateAllowed = await isAllowed(document.set(fields));
  await seedDocuments({[path]: fields});
  const results = {
    get: await isAllowed(document.get({source: 'server'})),
    list: await isAllowed(listQuery.get({source: 'server'})),
    create: isCreateAllowed,
    update: await isAllowed(
      document.update(path === 'users/owner' ? {timezone: 'UTC'} : fields),
    ),
    delete: await isAllowed(document.delete()),
  };
  return Object.entries(results)
    .filter(([, result]) => result)
    .map(([operation]) => operation);
}

describe.each(MATRIX)('%s', (path, owner, otherUser, fields) => {
  test(`the owner is allowed [${owner}]`, async () => {
    expect(await listAllowedOperations(clients.owner, path, fields)).toEqual(
      owner,
    );
  });

  test(`another user is allowed [${otherUser}]`, async () => {
    expect(
      await listAllowedOperations(clients.otherUser, path, fields),
    ).toEqual(otherUser);
  });

  test('a signed-out caller is allowed nothing', async () => {
    expect(
      await listAllowedOperations(clients.signedOut, path, fields),
    ).toEqual(NONE);
  });

  test('a deleted account is allowed nothing', async () => {
    await seedDocuments({'accountDeletions/owner': {}});

    expect(await listAllowedOperations(clients.owner, path, fields)).toEqual(
      NONE,
    );
  });
});

describe('coverage', () => {
  function listMissingCollections(names: string[]) {
    const covered = MATRIX.map(([path]) => getCollectionName(path));
    return names.filter(name => !covered.includes(name));
  }

  test('the matrix has every collection that firestore.rules names', () => {
    expect(listMissingCollections(listRuleCollections(RULES_SOURCE))).toEqual(
      [],
    );
  });

  test('the matrix has every collection that the features store data in', async () => {
    await seedEveryFeature(await createTestServer());

    const storedPaths = await findDocumentsContaining('');

    const releasePaths = storedPaths.filter(path => !path.startsWith('dev'));
    expect(listMissingCollections(releasePaths.map(getCollectionName))).toEqual(
      [],
    );
  });

  test('a collection that only the rules name is reported', () => {
    const changedRules = RULES_SOURCE.replace(
      'match /ledger/',
      'match /notes/',
    );

    expect(listMissingCollections(listRuleCollections(changedRules))).toEqual([
      'users/notes',
    ]);
  });

  test('no recursive wildcard opens collections that the rules do not name', () => {
    expect(RULES_SOURCE).not.toContain('=**');
  });
});
