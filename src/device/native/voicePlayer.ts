import type {VoicePlayer} from '../voicePlayer';

export function createNativeVoicePlayer(): VoicePlayer {
  return {};
}
