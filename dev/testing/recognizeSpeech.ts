import {
  decodeRecording,
  type TimeRange,
} from '../../functions/src/speech/recognition/decodeRecording';
import {
  calculateRecognizedShare,
  recognizeWords,
} from '../../functions/src/speech/recognition/recognizeWords';
import {listWords} from '../../functions/src/speech/text/sentence';
import {transcribeLines} from '../../functions/src/speech/text/transcribeLines';

/**
 * The share of the words of `expectedText` that are heard, in order, in `range` of `audio`.
 * The spoken text scores above 0.7, and an unrelated sentence of similar length below 0.5.
 */
export async function scoreSpokenText(
  audio: Buffer,
  range: TimeRange,
  expectedText: string,
): Promise<number> {
  const samples = await decodeRecording(audio, range);
  const expectedWords = transcribeLines([expectedText]).flatMap(listWords);
  return calculateRecognizedShare(await recognizeWords(samples, expectedWords));
}
