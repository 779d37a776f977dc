import {
  estimateMinimumDurationSec,
  findUnspeakableLineIndex,
} from '@sotto/domain/pacing';
import {idSchema, type Limits} from '@sotto/domain/schemas';
import {
  getLengthLimits,
  type Modality,
  type ScriptLine,
  sessionFormatSchema,
} from '@sotto/domain/scripts';

import {calculateHash} from '../platform/calculateHash';
import type {RenderRequest} from '../speech/SpeechSynthesizer';
import type {CatalogEntry} from './CatalogEntry';
import {parseScriptText} from './parseScriptText';
import {
  type CollectionId,
  parseSource,
  ROW_FIELD_SCHEMAS,
  type RowFields,
  scriptFieldsSchema,
} from './sourceSchemas';

const RESET_DURATION_LIMITS_SEC = {min: 30, max: 120};
/** Without a given length, a session lasts this multiple of its script's shortest duration. */
const DEFAULT_DURATION_FACTOR = 1.25;

function getDurationLimitsSec(
  collectionId: CollectionId,
  modality: Modality,
): Limits {
  const {min, max} = getLengthLimits(modality);
  return collectionId === 'resetClips'
    ? RESET_DURATION_LIMITS_SEC
    : {min: min * 60, max: max * 60};
}

export function assertDuration(
  collectionId: CollectionId,
  modality: Modality,
  durationSec: number,
): void {
  const {min, max} = getDurationLimitsSec(collectionId, modality);
  if (durationSec < min || durationSec > max) {
    throw new Error(
      `The length is ${durationSec} seconds, but must be ${min} to ${max} seconds`,
    );
  }
}

function assertSpeakable(script: ScriptLine[]): void {
  const lineIndex = findUnspeakableLineIndex(script);
  if (lineIndex !== null) {
    throw new Error(
      `script: the voices cannot say "${script[lineIndex].line}"`,
    );
  }
}

export function parseRowFields(
  collectionId: CollectionId,
  id: string,
  source: object,
): RowFields {
  if (!idSchema.safeParse(id).success) {
    throw new Error(
      `The id "${id}" may contain only letters, digits, hyphens and underscores`,
    );
  }
  return parseSource(ROW_FIELD_SCHEMAS[collectionId], source);
}

function getDefaultDurationSec(minimumSec: number, {min, max}: Limits): number {
  const preferredSec = Math.ceil(minimumSec * DEFAULT_DURATION_FACTOR);
  return Math.min(max, Math.max(min, preferredSec));
}

/** Validates an entry whose audio is synthesized from `source.script`. */
export function parseScriptedEntry(
  collectionId: CollectionId,
  id: string,
  source: object,
): CatalogEntry {
  const fields = parseRowFields(collectionId, id, source);
  const scriptFields = parseSource(scriptFieldsSchema, source);
  if (fields.voiceId === null) {
    throw new Error('voiceId: is required');
  }
  const script = parseScriptText(scriptFields.script);
  assertSpeakable(script);

  const {lengthSec, lengthMin, isConfirmed} = scriptFields;
  const format = sessionFormatSchema.parse(fields);
  const minimumSec = Math.ceil(estimateMinimumDurationSec(script, format));
  const limitsSec = getDurationLimitsSec(collectionId, format.modality);
  const durationSec =
    lengthSec ??
    (lengthMin ? lengthMin * 60 : getDefaultDurationSec(minimumSec, limitsSec));
  assertDuration(collectionId, format.modality, durationSec);
  if (minimumSec > durationSec) {
    throw new Error(
      `script: needs ${minimumSec} seconds, but the length is ${durationSec} seconds`,
    );
  }

  const request: RenderRequest = {
    format,
    script,
    durationSec,
    voice: {kind: 'stock', voiceId: fields.voiceId},
  };
  return {
    collectionId,
    id,
    fields,
    durationSec,
    script,
    isConfirmed,
    audioKey: calculateHash(JSON.stringify(request)),
    createAudio: synthesizer => synthesizer.renderScript(request),
  };
}
