import {generateParameters} from '../model/generateParameters';
import {applyIntonation, fadePauses} from '../model/prosody';
import {createSegments} from '../model/segments';
import {renderWaveform} from '../signal/vocoder';
import type {Sentence} from '../text/sentence';
import type {Voice} from './voice';

export interface LineDelivery {
  sentences: Sentence[];
  /** Sets the speaking rate and the pitch register. */
  tempo: number;
  /** A further factor on the speaking rate alone. */
  speedUp: number;
}

/** Returns the line's waveform before mastering. */
export function synthesizeLine(
  voice: Voice,
  {sentences, tempo, speedUp}: LineDelivery,
): Float32Array {
  const speech = generateParameters(
    voice.model,
    createSegments(sentences),
    tempo * speedUp,
  );
  applyIntonation(speech, tempo);
  voice.transformParameters(speech);
  fadePauses(speech);
  return renderWaveform(speech, voice.model.bandResponses, voice.formantRatio);
}
