import type {Modality} from '../scripts';

export const AFFIRMATION_LEVEL_LIMITS_DB = {min: -40, max: 0};
export const MUSIC_VOLUME_LIMITS_PERCENT = {min: 10, max: 100};

export interface MixSettings {
  musicVolumePercent: number;
  /** The level of a subliminal's voice relative to its music. */
  affirmationLevelDb: number;
  shouldMixWithOthers: boolean;
  /** The level of a subliminal's voice while it plays under another app. */
  mixedAffirmationLevelDb: number;
}

export const DEFAULT_MIX_SETTINGS: MixSettings = {
  musicVolumePercent: 70,
  affirmationLevelDb: -25,
  shouldMixWithOthers: false,
  mixedAffirmationLevelDb: -25,
};

/** Linear amplitude factors from 0 to 1. */
export interface LayerGains {
  voice: number;
  music: number;
}

// Voice and music files have equal loudness, but the mono voice plays on both channels.
const DUAL_MONO_BOOST_DB = 3;
const GUIDED_MUSIC_LEVEL_DB = -8;

function getAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function isMixingWithOthers(
  modality: Modality | undefined,
  settings: MixSettings,
): boolean {
  return modality === 'subliminal' && settings.shouldMixWithOthers;
}

export function calculateGains(
  modality: Modality,
  settings: MixSettings,
): LayerGains {
  if (isMixingWithOthers(modality, settings)) {
    return {voice: getAmplitude(settings.mixedAffirmationLevelDb), music: 0};
  }
  const musicVolume = settings.musicVolumePercent / 100;
  if (modality === 'subliminal') {
    const voiceLevelDb = settings.affirmationLevelDb - DUAL_MONO_BOOST_DB;
    return {
      voice: musicVolume * getAmplitude(voiceLevelDb),
      music: musicVolume,
    };
  }
  return {voice: 1, music: musicVolume * getAmplitude(GUIDED_MUSIC_LEVEL_DB)};
}
