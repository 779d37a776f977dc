import {hasErrorCode} from '@sotto/domain/errors';
import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {logError} from './logError';

export const PAGE_SIZE = 50;

type DocumentProcessor = (snapshot: QueryDocumentSnapshot) => Promise<void>;

async function processOrLog(
  snapshot: QueryDocumentSnapshot,
  processDocument: DocumentProcessor,
): Promise<void> {
  try {
    await processDocument(snapshot);
  } catch (error) {
    // A deleted account's documents are about to be erased.
    if (!hasErrorCode(error, 'account-deleted')) {
      logError(`path=${snapshot.ref.path} is left for the next run`, error);
    }
  }
}

/** Processes a schedule's query a page at a time. A document that fails is logged and blocks no other. */
export async function forEachDocument(
  query: Query,
  processDocument: DocumentProcessor,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const {docs} = await pageQuery.get();
    await Promise.all(
      docs.map(snapshot => processOrLog(snapshot, processDocument)),
    );
    if (docs.length < PAGE_SIZE) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
