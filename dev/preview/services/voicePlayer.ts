import type {VoicePlayer} from '../../../src/device/voicePlayer';

export function createPreviewVoicePlayer(): VoicePlayer {
  return {};
}
