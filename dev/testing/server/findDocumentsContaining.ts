import {getFirestore} from 'firebase-admin/firestore';

import {readDescendants} from './readDescendants';

/** Scans the whole database, and returns the path of each document that has `text` in its path or fields. */
export async function findDocumentsContaining(text: string) {
  const snapshots = await readDescendants(getFirestore());
  return snapshots
    .filter(snapshot =>
      JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text),
    )
    .map(snapshot => snapshot.ref.path);
}
