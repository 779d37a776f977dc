import type {DocumentData} from 'firebase-admin/firestore';

import {calculateHash} from '../platform/calculateHash';
import {ROW_FIELD_SCHEMAS, scriptFieldsSchema} from './sourceSchemas';

const SOURCE_FIELD_NAMES = new Set([
  'audioPath',
  'durationSec',
  ...[scriptFieldsSchema, ...Object.values(ROW_FIELD_SCHEMAS)].flatMap(schema =>
    Object.keys(schema.shape),
  ),
]);

/**
 * A hash of the fields that an editor can change. Every writer in this project stores it in the
 * row as `sourceHash`, which is how the write trigger tells their writes from an editor's.
 */
export function calculateSourceHash(row: DocumentData): string {
  const sourceEntries = Object.keys(row)
    .filter(fieldName => SOURCE_FIELD_NAMES.has(fieldName))
    .sort()
    .map(fieldName => [fieldName, row[fieldName]]);
  return calculateHash(JSON.stringify(sourceEntries));
}

export function addSourceHash(row: DocumentData): DocumentData {
  return {...row, sourceHash: calculateSourceHash(row)};
}
