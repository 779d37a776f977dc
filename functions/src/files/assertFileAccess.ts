import {AppError} from '@sotto/domain/errors';

import {requireMembership} from '../billing/requireMembership';
import {assertConversationNotDeleted} from '../guide/assertConversationNotDeleted';
import {getReference} from '../platform/documents';

const FREE_COLLECTIONS = [
  'voices',
  'music',
  'liveSessions',
  'liveEvents',
  'resetClips',
];

async function assertLibraryAccess(uid: string, itemId: string): Promise<void> {
  await requireMembership(uid);
  const item = await getReference(`libraryItems/${itemId}`).get();
  if (item.get('isPublished') !== true) {
    throw new AppError(
      'not-found',
      `Library itemId=${itemId} is not published`,
    );
  }
}

export async function assertFileAccess(
  uid: string,
  filePath: string,
): Promise<void> {
  const [collectionId, documentId, subcollectionId, subdocumentId] =
    filePath.split('/');
  if (collectionId === 'libraryItems') {
    return assertLibraryAccess(uid, documentId);
  }
  const isOwnFile = collectionId === 'users' && documentId === uid;
  if (!isOwnFile && !FREE_COLLECTIONS.includes(collectionId)) {
    throw new AppError(
      'permission-denied',
      `uid=${uid} may not read this file`,
    );
  }
  if (isOwnFile && subcollectionId === 'conversations') {
    await assertConversationNotDeleted(uid, subdocumentId);
  }
}
