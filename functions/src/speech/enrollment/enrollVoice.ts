import {ENROLLMENT_PROMPTS} from '@sotto/content/voiceClone';
import {STOCK_VOICE_IDS} from '@sotto/domain/voices';

import type {EnrollmentResult} from '../SpeechSynthesizer';
import type {WorkerPool} from '../workerPool';
import type {AlignedSegment} from './alignSpeech';
import {selectBestProfile} from './selectBestProfile';

/** Adapts every stock voice to the speaker and keeps the one that fits best. */
export async function enrollVoice(
  pool: WorkerPool,
  recordings: Buffer[],
): Promise<EnrollmentResult> {
  if (recordings.length !== ENROLLMENT_PROMPTS.length) {
    throw new Error(
      `Expected ${ENROLLMENT_PROMPTS.length} recordings, got recordings.length=${recordings.length}`,
    );
  }
  const analyses = await Promise.all(
    recordings.map((recording, promptIndex) =>
      pool.runTask('analyzeEnrollmentRecording', {recording, promptIndex}),
    ),
  );
  const segments: AlignedSegment[] = [];
  for (const [promptIndex, analysis] of analyses.entries()) {
    if ('failure' in analysis) {
      return {status: 'failed', failure: analysis.failure, promptIndex};
    }
    segments.push(...analysis.segments);
  }

  const candidates = await Promise.all(
    STOCK_VOICE_IDS.map(baseVoiceId =>
      pool.runTask('fitCloneProfile', {baseVoiceId, segments}),
    ),
  );
  return {
    status: 'ready',
    serializedProfile: JSON.stringify(selectBestProfile(candidates)),
  };
}
