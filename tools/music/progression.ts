import {pickNumber, type Random} from '@sotto/domain/random';

import type {Composition} from './Composition';
import {type Instrument, loadInstrument, type PresetName} from './instruments';
import {
  applyEnvelope,
  createFadeEnvelope,
  createRandomModulation,
} from './signal';
import {addPanned, createSilence, type Stereo} from './stereo';
import {getBarTimeSec, type Timeline} from './timeline';

type Progression = {
  /** One chord a bar: space-separated pitches, one for each of `voices`. */
  chords: string[];
  voices: {gainDb: number; pan: number}[];
  instrument: Instrument;
  /** Duration of the crossfade between consecutive notes of a voice. */
  legatoSec: number;
};

type Onset = {pitch: string; barIndex: number};

const MAX_TIMING_OFFSET_SEC = 0.35;

/** Returns the bars in which a voice changes pitch. A common tone is tied, not repeated. */
export function findOnsets(chords: string[], voiceIndex: number): Onset[] {
  const pitches = chords.map(chord => chord.split(' ')[voiceIndex]);
  return pitches
    .map((pitch, barIndex) => ({pitch, barIndex}))
    .filter(({pitch, barIndex}) => pitch !== pitches[barIndex - 1]);
}

/** The first chord starts with the pre-roll and the last is held to the end, so the loop crossfade is their chord change. */
export function renderProgression(
  {chords, voices, instrument, legatoSec}: Progression,
  timeline: Timeline,
  random: Random,
): Stereo {
  const output = createSilence(timeline.durationSec);

  function pickStartSec({barIndex}: Onset): number {
    const barTimeSec = getBarTimeSec(timeline, barIndex, chords.length);
    const offsetSec = MAX_TIMING_OFFSET_SEC * pickNumber(-1, 1, random);
    return barIndex === 0 ? 0 : barTimeSec + offsetSec - legatoSec / 2;
  }

  voices.forEach((voice, voiceIndex) => {
    const onsets = findOnsets(chords, voiceIndex);
    const boundariesSec = [...onsets.map(pickStartSec), timeline.durationSec];
    onsets.forEach(({pitch}, index) => {
      const startSec = boundariesSec[index];
      const durationSec = boundariesSec[index + 1] - startSec + legatoSec;
      const getFade = createFadeEnvelope(durationSec, legatoSec, legatoSec);
      const getDynamics = createRandomModulation(
        {durationSec, intervalSec: 4, depth: 0.18},
        random,
      );
      const note = applyEnvelope(
        instrument(pitch, durationSec),
        timeSec => getFade(timeSec) * getDynamics(timeSec),
      );
      addPanned(output, note, {...voice, startSec});
    });
  });
  return output;
}

export function createSampledRenderer(
  presetName: PresetName,
  progression: Omit<Progression, 'instrument'>,
): Composition['renderMix'] {
  return async (timeline, random) => {
    const instrument = await loadInstrument(presetName);
    return renderProgression({...progression, instrument}, timeline, random);
  };
}
