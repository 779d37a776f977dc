import type {VoicePlayer} from '../../src/device/voicePlayer';

export function createFakeVoicePlayer(): VoicePlayer {
  return {};
}
