import type {HapticKind, Haptics} from '../../src/device/haptics';

interface FakeHaptics extends Haptics {
  playedKinds: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return {playedKinds, playFeedback: kind => playedKinds.push(kind)};
}
