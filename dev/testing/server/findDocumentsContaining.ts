import {
  type DocumentReference,
  type Firestore,
  getFirestore,
} from 'firebase-admin/firestore';

/** Includes a missing document that still has subcollections. */
async function listDescendants(
  parent: Firestore | DocumentReference,
): Promise<DocumentReference[]> {
  const collections = await parent.listCollections();
  const children = (
    await Promise.all(collections.map(collection => collection.listDocuments()))
  ).flat();
  return [
    ...children,
    ...(await Promise.all(children.map(listDescendants))).flat(),
  ];
}

/** Scans the whole database, and returns the path of each document that has `text` in its path or fields. */
export async function findDocumentsContaining(text: string) {
  const references = await listDescendants(getFirestore());
  const snapshots = await Promise.all(
    references.map(reference => reference.get()),
  );
  return snapshots
    .filter(snapshot =>
      JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text),
    )
    .map(snapshot => snapshot.ref.path);
}
