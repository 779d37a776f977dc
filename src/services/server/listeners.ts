import {
  doc,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
  type Query,
} from 'firebase/firestore';
import type {z} from 'zod';

import type {Unsubscribe} from '../../device/subscription';

export interface Observer<Data> {
  onData(data: Data): void;
  onError(error: unknown): void;
}

// Offline, Firestore reports an empty result from its cache. Listeners skip cached
// snapshots, and need metadata events to learn when the server confirms one.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function getFields(snapshot: DocumentSnapshot): object {
  return {...snapshot.data({serverTimestamps: 'estimate'}), id: snapshot.id};
}

/** Reports only what the server has confirmed. A missing document gives null. */
export function watchDocument<Schema extends z.ZodType>(
  firestore: Firestore,
  path: string,
  schema: Schema,
  observer: Observer<z.output<Schema> | null>,
): Unsubscribe {
  function handleSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) {
      return;
    }
    if (!snapshot.exists()) {
      return observer.onData(null);
    }
    const result = schema.safeParse(getFields(snapshot));
    return result.success
      ? observer.onData(result.data)
      : observer.onError(result.error);
  }
  return onSnapshot(
    doc(firestore, path),
    LISTEN_OPTIONS,
    handleSnapshot,
    observer.onError,
  );
}

/** Includes this device's pending writes. A row that fails `schema` is left out. */
export function watchQuery<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
  observer: Observer<z.output<Schema>[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        const results = snapshot.docs.map(row =>
          schema.safeParse(getFields(row)),
        );
        observer.onData(
          results.filter(result => result.success).map(result => result.data),
        );
      }
    },
    observer.onError,
  );
}
