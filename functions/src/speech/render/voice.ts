import {VOICE_TIMBRES} from '@sotto/content/voices';

import {loadVoiceModel, type VoiceModel} from '../model/voiceModel';
import {sharpenFormants} from '../signal/postfilter';
import type {SpeechParameters} from '../signal/speechParameters';
import type {VoiceSelection} from '../SpeechSynthesizer';
import {applyCloneProfile, parseCloneProfile} from './cloneProfile';

export interface Voice {
  model: VoiceModel;
  /** Scales formant frequencies in the vocoder. */
  formantRatio: number;
  /** Turns the model's output into the voice's final pitch and timbre, in place. */
  transformParameters(parameters: SpeechParameters): void;
}

export function loadVoice(
  voiceDirectory: string,
  selection: VoiceSelection,
): Voice {
  if (selection.kind === 'clone') {
    const profile = parseCloneProfile(selection.serializedProfile);
    const model = loadVoiceModel(voiceDirectory, profile.baseVoiceId);
    return {
      model,
      formantRatio: 1,
      transformParameters: parameters =>
        applyCloneProfile(parameters, profile, model.pitchRange),
    };
  }
  const {formantRatio, formantEmphasis} = VOICE_TIMBRES[selection.voiceId];
  return {
    model: loadVoiceModel(voiceDirectory, selection.voiceId),
    formantRatio,
    transformParameters: ({cepstra}) =>
      sharpenFormants(cepstra, formantEmphasis),
  };
}
