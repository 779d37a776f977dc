// Rewrites content/voices/calibration.json. Run with `npm run calibrate-voices`.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import type {VoiceCalibration} from '@sotto/content/voices';
import {calculateSum} from '@sotto/domain/pacing';
import {STOCK_VOICE_IDS} from '@sotto/domain/voices';

import {
  generateParameters,
  measureDurationSec,
} from '../../functions/src/speech/model/generateParameters';
import {applyIntonation} from '../../functions/src/speech/model/prosody';
import {createSegments} from '../../functions/src/speech/model/segments';
import {
  loadVoiceModel,
  type VoiceModel,
} from '../../functions/src/speech/model/voiceModel';
import {measurePitchRange} from '../../functions/src/speech/signal/statistics';
import {listWords} from '../../functions/src/speech/text/sentence';
import {transcribeLines} from '../../functions/src/speech/text/transcribeLines';
import {VOICE_DATA_DIRECTORY} from '../build/buildSpeechRuntime';

/** At tempo 1, counting the pauses inside a line. */
const WORDS_PER_MINUTE = 152;
const OUTPUT_PATH = path.join(VOICE_DATA_DIRECTORY, '../calibration.json');

const lines = transcribeLines(
  readFileSync(path.join(__dirname, 'calibrationLines.txt'), 'utf8')
    .trim()
    .split('\n'),
);
const segmentsByLine = lines.map(createSegments);

function calculateDurationScale(model: VoiceModel): number {
  const measureTotalSec = (durationScale: number): number =>
    calculateSum(
      segmentsByLine.map(segments =>
        measureDurationSec({...model, durationScale}, segments),
      ),
    );
  const targetSec = (60 * lines.flatMap(listWords).length) / WORDS_PER_MINUTE;
  const pauseSec = measureTotalSec(0);
  return (targetSec - pauseSec) / (measureTotalSec(1) - pauseSec);
}

function calibrateVoice(model: VoiceModel): VoiceCalibration {
  const durationScale = calculateDurationScale(model);
  const pitchesHz = segmentsByLine.flatMap(segments => {
    const speech = generateParameters({...model, durationScale}, segments, 1);
    applyIntonation(speech, 1);
    return [...speech.f0Hz];
  });
  return {durationScale, pitchRange: measurePitchRange(pitchesHz)};
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toPrecision(4)) : value;
}

const calibrations = Object.fromEntries(
  STOCK_VOICE_IDS.map(voiceId => [
    voiceId,
    calibrateVoice(loadVoiceModel(VOICE_DATA_DIRECTORY, voiceId)),
  ]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(calibrations, roundNumber, 2)}\n`);
