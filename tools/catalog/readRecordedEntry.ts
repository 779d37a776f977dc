import {readFile} from 'node:fs/promises';

import type {CatalogEntry} from '../../functions/src/catalog/CatalogEntry';
import {
  assertDuration,
  parseRowFields,
} from '../../functions/src/catalog/parseEntry';
import type {CollectionId} from '../../functions/src/catalog/sourceSchemas';
import {calculateHash} from '../../functions/src/platform/calculateHash';
import {runFfmpeg} from '../../functions/src/speech/encoding/ffmpeg';

const INPUT_OPTIONS = {format_whitelist: 'wav,aiff,flac,mp3,mov,ogg'};
const PROBE_SAMPLE_RATE_HZ = 8000;

/** Mono AAC at the loudness of the synthesized voices. An hour stays below the 32 MB download limit. */
const OUTPUT_OPTIONS = {
  map: '0:a:0',
  af: 'aformat=channel_layouts=mono,loudnorm=I=-18:TP=-2',
  ar: 44100,
  'c:a': 'aac',
  aac_coder: 'fast',
  'b:a': '64k',
  movflags: '+faststart',
  f: 'ipod',
};

async function measureDurationSec(recording: Buffer): Promise<number> {
  const samples = await runFfmpeg(recording, INPUT_OPTIONS, {
    map: '0:a:0',
    ac: 1,
    ar: PROBE_SAMPLE_RATE_HZ,
    f: 's8',
  }).catch((cause: unknown) => {
    throw new Error('audio: must be a WAV, AIFF, FLAC, MP3, M4A or Ogg file', {
      cause,
    });
  });
  if (samples.every(sample => sample === 0)) {
    throw new Error('audio: the recording is silent');
  }
  return Math.round(samples.length / PROBE_SAMPLE_RATE_HZ);
}

/** Validates an entry whose audio is the file at `recordingPath`. */
export async function readRecordedEntry(
  collectionId: CollectionId,
  id: string,
  source: object,
  recordingPath: string,
): Promise<CatalogEntry> {
  const fields = parseRowFields(collectionId, id, {musicId: null, ...source});
  const recording = await readFile(recordingPath);
  const durationSec = await measureDurationSec(recording);
  assertDuration(collectionId, fields.modality, durationSec);
  return {
    collectionId,
    id,
    fields,
    durationSec,
    script: [],
    isConfirmed: false,
    audioKey: calculateHash(recording),
    createAudio: async () => ({
      audio: await runFfmpeg(recording, INPUT_OPTIONS, OUTPUT_OPTIONS),
      durationSec,
    }),
  };
}
