import type {SampleKind} from '../../recording/sampleKinds';
import {synthesizeSample} from '../../recording/synthesizeSample';

/** Returns the recording in base64. */
export async function createSampleRecording({
  promptIndex,
  kind,
}: {
  promptIndex: number;
  kind: SampleKind;
}): Promise<string> {
  return (await synthesizeSample(promptIndex, kind)).toString('base64');
}
