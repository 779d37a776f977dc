import {
  CONSENT_REFUSALS,
  CONSENT_VERB,
  ENROLLMENT_PROMPTS,
  SPOKEN_CONSENT,
} from '@sotto/content/voiceClone';
import {MAX_RECORDING_BYTE_COUNT} from '@sotto/domain/voiceClone';

import {isInvalidInputError} from '../encoding/ffmpeg';
import {decodeRecording} from '../recognition/decodeRecording';
import {
  calculateRecognizedShare,
  recognizeWords,
  type RecognizedWord,
} from '../recognition/recognizeWords';
import {measureLoudnessLufs} from '../signal/loudness';
import {SAMPLE_RATE_HZ} from '../signal/speechParameters';
import type {EnrollmentFailure} from '../SpeechSynthesizer';
import {listWords} from '../text/sentence';
import {transcribeLines} from '../text/transcribeLines';
import {alignSpeech, type AlignedSegment} from './alignSpeech';

export type RecordingAnalysis =
  {failure: EnrollmentFailure} | {segments: AlignedSegment[]};

/** The 30-second limit, plus the padding that AAC encoders add. */
const MAX_DURATION_SEC = 30.25;
const MIN_LOUDNESS_LUFS = -55;
const CLIPPING_LEVEL = 0.95;
const MAX_CLIPPED_SHARE = 0.005;
const MIN_PROMPT_SHARE = 0.5;
const MIN_CONSENT_SHARE = 0.6;
/** Two seconds. A whisper has no pitch to measure. */
const MIN_VOICED_FRAME_COUNT = 200;

function findSignalFailure(samples: Float32Array): EnrollmentFailure | null {
  if (samples.length > MAX_DURATION_SEC * SAMPLE_RATE_HZ) {
    return 'too-long';
  }
  if (measureLoudnessLufs(samples) < MIN_LOUDNESS_LUFS) {
    return 'silent';
  }
  const clippedCount = samples.filter(
    sample => Math.abs(sample) > CLIPPING_LEVEL,
  ).length;
  return clippedCount > MAX_CLIPPED_SHARE * samples.length ? 'clipped' : null;
}

/** `recognizedWords` are those of a prompt that starts with SPOKEN_CONSENT. */
function hasSpokenConsent(recognizedWords: (RecognizedWord | null)[]): boolean {
  const consentWords = transcribeLines([SPOKEN_CONSENT]).flatMap(listWords);
  const verbIndex = consentWords.findIndex(({text}) => text === CONSENT_VERB);
  const [subject, verb] = recognizedWords.slice(verbIndex - 1);
  // "I do not agree" contains every expected word, so nothing may come between subject and verb.
  const isAffirmed =
    verb !== null &&
    (subject === null ||
      verb.precedingText === consentWords[verbIndex - 1].text);
  return (
    isAffirmed &&
    calculateRecognizedShare(recognizedWords.slice(0, consentWords.length)) >=
      MIN_CONSENT_SHARE
  );
}

async function analyzeSpeech(
  samples: Float32Array,
  prompt: string,
): Promise<RecordingAnalysis> {
  const [sentences] = transcribeLines([prompt]);
  const recognizedWords = await recognizeWords(
    samples,
    listWords(sentences),
    CONSENT_REFUSALS,
  );
  if (prompt.startsWith(SPOKEN_CONSENT) && !hasSpokenConsent(recognizedWords)) {
    return {failure: 'consent-missing'};
  }
  if (calculateRecognizedShare(recognizedWords) < MIN_PROMPT_SHARE) {
    return {failure: 'wrong-words'};
  }
  const segments = alignSpeech(samples, sentences, recognizedWords);
  const voicedFrames = segments
    .flatMap(({frames}) => frames)
    .filter(({pitchHz}) => pitchHz > 0);
  return voicedFrames.length < MIN_VOICED_FRAME_COUNT
    ? {failure: 'silent'}
    : {segments};
}

/** Returns null when `recording` is not AAC in MP4. A fault of the server is not the user's, so it rejects. */
async function decodeUpload(
  recording: Uint8Array,
): Promise<Float32Array | null> {
  try {
    return await decodeRecording(recording, {
      startSec: 0,
      endSec: MAX_DURATION_SEC + 1,
    });
  } catch (error) {
    if (isInvalidInputError(error)) {
      return null;
    }
    throw error;
  }
}

/** Checks that `recording` is a usable reading of its prompt, and measures the speaker's voice in it. */
export async function analyzeRecording(
  recording: Uint8Array,
  promptIndex: number,
): Promise<RecordingAnalysis> {
  if (recording.length > MAX_RECORDING_BYTE_COUNT) {
    return {failure: 'too-long'};
  }
  const samples = await decodeUpload(recording);
  if (!samples?.length) {
    return {failure: 'corrupt'};
  }
  const failure = findSignalFailure(samples);
  return failure
    ? {failure}
    : analyzeSpeech(samples, ENROLLMENT_PROMPTS[promptIndex]);
}
