import {
  type ProgramSeed,
  seedPracticeHistory,
} from '../../seed/seedPracticeHistory';

export function addProgram({
  uid,
  seed,
}: {
  uid: string;
  seed: ProgramSeed;
}): Promise<void> {
  return seedPracticeHistory(uid, seed);
}
