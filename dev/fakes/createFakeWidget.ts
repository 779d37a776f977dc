import type {Widget} from '../../src/device/widget';

interface FakeWidget extends Widget {
  /** The texts of each requested update, oldest first. */
  updates: string[][];
}

export function createFakeWidget(): FakeWidget {
  const updates: string[][] = [];
  return {
    updates,
    async setAffirmations(texts) {
      updates.push(texts);
    },
  };
}
