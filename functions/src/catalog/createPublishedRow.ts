import {getCatalogScriptPath, getMonth} from '@sotto/domain/catalog';
import type {EpochMs} from '@sotto/domain/schemas';
import type {DocumentData} from 'firebase-admin/firestore';

import {getReference} from '../platform/documents';
import {type CatalogEntry, getRowPath} from './CatalogEntry';
import type {Publisher} from './Publisher';
import type {RowFields} from './sourceSchemas';

function getStatus(
  fields: RowFields,
  nowMs: EpochMs,
): 'hidden' | 'scheduled' | 'published' {
  if ('isHidden' in fields && fields.isHidden) {
    return 'hidden';
  }
  const releaseMonth = 'releaseMonth' in fields ? fields.releaseMonth : null;
  return releaseMonth !== null && releaseMonth > getMonth(nowMs)
    ? 'scheduled'
    : 'published';
}

export function addStatus(fields: RowFields, nowMs: EpochMs): DocumentData {
  const status = getStatus(fields, nowMs);
  return {...fields, status, isPublished: status === 'published', error: null};
}

async function saveAudio(
  {fileStore, speechSynthesizer}: Publisher,
  entry: CatalogEntry,
): Promise<string> {
  const {audio, timing} = await entry.createAudio(speechSynthesizer);
  const audioPath = await fileStore.saveFile(getRowPath(entry), audio);
  if (timing) {
    await getReference(getCatalogScriptPath(audioPath)).set({
      script: entry.script,
      timing,
    });
  }
  return audioPath;
}

/** Returns the row to store. Audio is made and uploaded only when that of `storedRow` is out of date. */
export async function createPublishedRow(
  publisher: Publisher,
  entry: CatalogEntry,
  storedRow: DocumentData = {},
): Promise<DocumentData> {
  const {audioKey, durationSec, fields} = entry;
  const hasCurrentAudio =
    storedRow.audioKey === audioKey &&
    String(storedRow.audioPath).startsWith(`${getRowPath(entry)}/`);
  const audioPath = hasCurrentAudio
    ? storedRow.audioPath
    : await saveAudio(publisher, entry);
  return {
    ...addStatus(fields, await publisher.clock.getNow()),
    audioKey,
    audioPath,
    durationSec,
  };
}
