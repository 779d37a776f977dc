import {MUSIC_CROSSFADE_SEC} from '@sotto/domain/music';
import type {Random} from '@sotto/domain/random';

import type {Composition} from './Composition';
import {convertAudio} from './ffmpeg';
import {levelLoudness, normalizeLoudness} from './loudness';
import {applyReverb} from './reverb';
import {countFrames, createFadeEnvelope} from './signal';
import {
  applyStereoEnvelope,
  mapChannels,
  mixLayers,
  type Stereo,
} from './stereo';
import {createTimeline, PRE_ROLL_SEC} from './timeline';

// Leaves headroom for the reverb and keeps the mix within the loudness meter's range.
const DRY_MIX_LEVEL_DB = -30;
const RUMBLE_FILTER = 'highpass=f=35';
// A broad cut where consonants carry the intelligibility of the voice.
const SPEECH_BAND_FILTER = 'equalizer=f=2200:width_type=o:width=2:g=-5';

export async function renderTrack(
  composition: Composition,
  durationSec: number,
  random: Random,
): Promise<Stereo> {
  const {renderMix, reverb, lowpassHz, levelingRatio} = composition;
  const mix = await renderMix(createTimeline(durationSec), random);
  const dry = mixLayers([{audio: mix, levelDb: DRY_MIX_LEVEL_DB}]);
  const wet = reverb ? applyReverb(dry, reverb, random) : dry;
  const equalized = await convertAudio(wet, {
    af: `${RUMBLE_FILTER},${SPEECH_BAND_FILTER},lowpass=f=${lowpassHz}`,
  });
  const leveled = await levelLoudness(equalized, levelingRatio);
  const trimmed = mapChannels(leveled, channel =>
    channel.subarray(countFrames(PRE_ROLL_SEC)),
  );
  const getFade = createFadeEnvelope(
    durationSec,
    MUSIC_CROSSFADE_SEC,
    MUSIC_CROSSFADE_SEC,
  );
  return normalizeLoudness(applyStereoEnvelope(trimmed, getFade));
}
