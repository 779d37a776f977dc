import {loadVoiceModel, type VoiceModel} from '../model/voiceModel';
import {sharpenFormants} from '../signal/postfilter';
import type {SpeechParameters} from '../signal/speechParameters';
import type {VoiceSelection} from '../SpeechSynthesizer';

export interface Voice {
  model: VoiceModel;
  /** Turns the model's output into the voice's final pitch and timbre, in place. */
  transformParameters(parameters: SpeechParameters): void;
}

export function loadVoice(
  voiceDirectory: string,
  selection: VoiceSelection,
): Voice {
  if (selection.kind === 'clone') {
    throw new Error('Voice kind=clone is not supported');
  }
  const model = loadVoiceModel(voiceDirectory, selection.voiceId);
  return {
    model,
    transformParameters: ({cepstra}) =>
      sharpenFormants(cepstra, model.formantEmphasis),
  };
}
