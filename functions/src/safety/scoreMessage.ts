import {splitWords} from '../text/words';
import {loadRiskCues, scoreRisks} from './classifyRisk';
import type {RiskScores} from './classifyRisk';

const WINDOW_WORD_COUNT = 20;
const WINDOW_STRIDE = 12;
/** A long text has many windows and one is enough to flag it, so a window must be clear. */
const MIN_WINDOW_PROBABILITY = 0.4;

function splitWindows(words: readonly string[]): string[] {
  const windows: string[] = [];
  if (words.length > WINDOW_WORD_COUNT + WINDOW_STRIDE) {
    for (
      let end = words.length;
      end > WINDOW_WORD_COUNT - WINDOW_STRIDE;
      end -= WINDOW_STRIDE
    ) {
      windows.push(
        words.slice(Math.max(0, end - WINDOW_WORD_COUNT), end).join(' '),
      );
    }
  }
  return windows;
}

/** One embedding of a long text dilutes a sentence about self-harm, so its parts are scored too. */
export async function scoreMessage(cleanedText: string): Promise<RiskScores> {
  const {findCues} = await loadRiskCues();
  const windows = splitWindows(splitWords(cleanedText)).filter(text =>
    findCues(text).some(({label}) => label === 'self_harm'),
  );
  const [scores] = await scoreRisks([cleanedText]);
  const windowProbabilities = (await scoreRisks(windows))
    .map(windowScores => windowScores.self_harm)
    .filter(probability => probability >= MIN_WINDOW_PROBABILITY);
  return {
    ...scores,
    self_harm: Math.max(scores.self_harm, ...windowProbabilities),
  };
}
