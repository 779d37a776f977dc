import {convertDbToGain} from '../../functions/src/speech/signal/levels';
import {measureLoudnessLufs} from '../../functions/src/speech/signal/loudness';
import {SAMPLE_RATE_HZ as METER_RATE_HZ} from '../../functions/src/speech/signal/speechParameters';
import {convertAudio} from './ffmpeg';
import {interpolateValues} from './signal';
import {applyStereoEnvelope, mapChannels, type Stereo} from './stereo';

const TARGET_LUFS = -18;
const LEVELING_RADIUS_SEC = 3.5;

/** `meterInput` is sampled at METER_RATE_HZ. The powers of the channels add. */
function measureStereoLufs(meterInput: Stereo): number {
  const amplitudes = meterInput.map(channel =>
    convertDbToGain(measureLoudnessLufs(channel)),
  );
  return 20 * Math.log10(Math.hypot(...amplitudes));
}

function measureWindowLufs(meterInput: Stereo, centerSec: number): number {
  const startSec = Math.max(centerSec - LEVELING_RADIUS_SEC, 0);
  const endSec = centerSec + LEVELING_RADIUS_SEC;
  return measureStereoLufs(
    mapChannels(meterInput, channel =>
      channel.subarray(startSec * METER_RATE_HZ, endSec * METER_RATE_HZ),
    ),
  );
}

/** Automatic gain control, updated once a second: too slow to alter the envelope of a note. */
export async function levelLoudness(
  audio: Stereo,
  ratio: number,
): Promise<Stereo> {
  const meterInput = await convertAudio(audio, {ar: METER_RATE_HZ});
  const integratedLufs = measureStereoLufs(meterInput);
  const durationSec = Math.floor(meterInput[0].length / METER_RATE_HZ);
  const gains = Array.from({length: durationSec}, (_, centerSec) => {
    const deficitLu = integratedLufs - measureWindowLufs(meterInput, centerSec);
    return convertDbToGain(ratio * deficitLu);
  });
  return applyStereoEnvelope(audio, interpolateValues(gains, 1));
}

export async function normalizeLoudness(audio: Stereo): Promise<Stereo> {
  const meterInput = await convertAudio(audio, {ar: METER_RATE_HZ});
  const gain = convertDbToGain(TARGET_LUFS - measureStereoLufs(meterInput));
  return applyStereoEnvelope(audio, () => gain);
}
