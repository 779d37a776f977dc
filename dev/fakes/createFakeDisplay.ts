import type {Display} from '../../src/device/display';

interface FakeDisplay extends Display {
  isKeptAwake: boolean;
}

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    isKeptAwake: false,
    setKeepAwake(shouldKeepAwake) {
      display.isKeptAwake = shouldKeepAwake;
    },
  };
  return display;
}
