import {STOCK_VOICE_IDS, VOICE_NAMES} from '@sotto/domain/voices';
import type {StockVoiceId} from '@sotto/domain/voices';

import calibration from './calibration.json';

interface VoiceText {
  description: string;
  previewText: string;
}

export interface StockVoiceContent extends VoiceText {
  id: StockVoiceId;
  name: string;
}

const VOICE_TEXTS: Record<StockVoiceId, VoiceText> = {
  wren: {
    description: 'Light and clear, with an easy pace.',
    previewText:
      "Hello, I'm Wren. Take a slow breath, and let your shoulders drop. We can begin whenever you like.",
  },
  maren: {
    description: 'Soft and rounded, for winding down.',
    previewText:
      "Hello, I'm Maren. There is nothing left to do today. Get comfortable, and let the room grow quiet.",
  },
  rowan: {
    description: 'Low, steady and direct.',
    previewText:
      "Hello, I'm Rowan. Feel your feet on the floor. We'll take this one step at a time.",
  },
  ellis: {
    description: 'Warm and unhurried, with a Scottish lilt.',
    previewText:
      "Hello, I'm Ellis. Settle in, and close your eyes if you want to. We have plenty of time.",
  },
};

export const STOCK_VOICES: StockVoiceContent[] = STOCK_VOICE_IDS.map(id => ({
  id,
  name: VOICE_NAMES[id],
  ...VOICE_TEXTS[id],
}));

interface VoiceTimbre {
  /** Scales formant frequencies. Below 1 sounds darker. */
  formantRatio: number;
  /** Scales the depth of formants. 1 leaves the model's muffled average. */
  formantEmphasis: number;
}

export const VOICE_TIMBRES: Record<StockVoiceId, VoiceTimbre> = {
  wren: {formantRatio: 0.94, formantEmphasis: 1.42},
  maren: {formantRatio: 0.98, formantEmphasis: 1.3},
  rowan: {formantRatio: 1, formantEmphasis: 1.3},
  ellis: {formantRatio: 1.03, formantEmphasis: 1.3},
};

export interface PitchRange {
  medianHz: number;
  interquartileOctaves: number;
}

/** Measured by tools/voices/calibrateVoices.ts. */
export interface VoiceCalibration {
  /** Stretches the voice's phones so that all voices share one speaking rate. */
  durationScale: number;
  pitchRange: PitchRange;
}

export const VOICE_CALIBRATIONS: Record<StockVoiceId, VoiceCalibration> =
  calibration;
