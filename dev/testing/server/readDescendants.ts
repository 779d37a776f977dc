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

/** Every document below `parent`, at any depth. */
export async function readDescendants(parent: Firestore | DocumentReference) {
  return getFirestore().getAll(...(await listDescendants(parent)));
}
