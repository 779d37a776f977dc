import type {z} from 'zod';

/** A Firestore document snapshot from either SDK. */
interface Snapshot {
  id: string;
  data(): object | undefined;
}

/** Parses the document's fields together with its `id`. A missing document gives null. */
export function parseSnapshot<Schema extends z.ZodType>(
  snapshot: Snapshot,
  schema: Schema,
): z.output<Schema> | null {
  const fields = snapshot.data();
  return fields === undefined
    ? null
    : schema.parse({...fields, id: snapshot.id});
}
