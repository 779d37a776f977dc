import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';

import {MUSIC_TRACKS} from '@sotto/content/music';
import {STOCK_VOICES} from '@sotto/content/voices';
import {getFileHash} from '@sotto/domain/paths';

import type {Publisher} from '../../functions/src/catalog/Publisher';
import {calculateHash} from '../../functions/src/platform/calculateHash';
import {getReference} from '../../functions/src/platform/documents';
import {PROJECT_ROOT} from '../projectRoot';
import type {PublishResult} from './PublishResult';

const MUSIC_DIRECTORY = path.join(PROJECT_ROOT, 'content/music');

async function publishAudioRow(
  {fileStore}: Publisher,
  rowPath: string,
  fields: object,
  audio: Buffer,
): Promise<PublishResult> {
  const snapshot = await getReference(rowPath).get();
  const storedAudioPath: string = snapshot.get('audioPath') ?? '';
  const audioPath =
    getFileHash(storedAudioPath) === calculateHash(audio)
      ? storedAudioPath
      : await fileStore.saveFile(rowPath, audio);
  const row = {...fields, audioPath};
  const isChanged = !isDeepStrictEqual(snapshot.data(), row);
  if (isChanged) {
    await snapshot.ref.set(row);
  }
  if (storedAudioPath && storedAudioPath !== audioPath) {
    await fileStore.deleteFile(storedAudioPath);
  }
  return {rowPath, isChanged};
}

export async function publishVoicesAndMusic(
  publisher: Publisher,
): Promise<PublishResult[]> {
  const results: PublishResult[] = [];
  for (const [order, {id, previewText, ...voice}] of STOCK_VOICES.entries()) {
    const {audio} = await publisher.speechSynthesizer.speakText(
      previewText,
      id,
    );
    results.push(
      await publishAudioRow(
        publisher,
        `voices/${id}`,
        {...voice, order},
        audio,
      ),
    );
  }
  for (const [order, {id, ...track}] of MUSIC_TRACKS.entries()) {
    const audio = await readFile(path.join(MUSIC_DIRECTORY, `${id}.m4a`));
    results.push(
      await publishAudioRow(publisher, `music/${id}`, {...track, order}, audio),
    );
  }
  return results;
}
