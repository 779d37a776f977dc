import type {SafetyResult} from '@sotto/domain/safety';
import {TAP_POINT_LABELS} from '@sotto/domain/scripts';

import {cleanText} from '../text/cleanText';
import {convertToFirstPerson} from '../text/convertPerson';
import {createLoader} from '../text/createLoader';
import {applyThresholds, loadRiskCues, scoreRisks} from './classifyRisk';
import type {RiskScores} from './classifyRisk';
import {findWorstResult} from './safetyResult';
import {screenWording} from './screenWording';

const TAP_POINT_PREFIX = new RegExp(
  `^(?:${Object.values(TAP_POINT_LABELS).join('|')})[.,:] `,
);

/** Higher than for a message, because a script has many lines and one is enough to flag it. */
const LINE_THRESHOLDS: RiskScores = {
  self_harm: 0.45,
  minor: 0.6,
  medical_claim: 0.5,
};

/** Bounds the encoder's time. It is more text than the longest session can speak. */
const MAX_CLASSIFIED_CHARACTER_COUNT = 50_000;

interface ScreenedLine {
  lineIndex: number;
  cleanedText: string;
  result: SafetyResult;
}

const loadAuthoredLines = createLoader(() => import('./authoredLines'));

async function screenEditedWording(
  lines: readonly string[],
): Promise<ScreenedLine[]> {
  const {AUTHORED_LINES} = await loadAuthoredLines();
  const screenedLines: ScreenedLine[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    const text = line.replace(TAP_POINT_PREFIX, '');
    if (!AUTHORED_LINES.has(text)) {
      // The rules and the training rows are in the first person.
      const cleanedText = convertToFirstPerson(await cleanText(text));
      const result = await screenWording(cleanedText);
      screenedLines.push({lineIndex, cleanedText, result});
    }
  }
  return screenedLines;
}

/** Only lines with a risk cue reach the encoder, which is the slow step. */
async function classifyCuedLines(
  lines: readonly ScreenedLine[],
): Promise<ScreenedLine[]> {
  const {hasRiskCue} = await loadRiskCues();
  let characterCount = 0;
  const cuedLines = lines
    .filter(({cleanedText}) => hasRiskCue(cleanedText))
    .filter(({cleanedText}) => {
      characterCount += cleanedText.length;
      return characterCount <= MAX_CLASSIFIED_CHARACTER_COUNT;
    });
  const scores = await scoreRisks(
    cuedLines.map(({cleanedText}) => cleanedText),
  );
  return cuedLines.map((line, index) => ({
    ...line,
    result: applyThresholds(scores[index], LINE_THRESHOLDS),
  }));
}

/** Screens script lines or affirmations, and returns the worst verdict with its line's index. */
export async function screenLines(
  lines: readonly string[],
): Promise<SafetyResult & {lineIndex: number | null}> {
  const screenedLines = await screenEditedWording(lines);
  if (screenedLines.every(({result}) => result.verdict !== 'refuse')) {
    screenedLines.push(...(await classifyCuedLines(screenedLines)));
  }
  const flaggedLines = screenedLines.filter(
    ({result}) => result.verdict !== 'allow',
  );
  const worstResult = findWorstResult(flaggedLines.map(({result}) => result));
  const worstLine = flaggedLines.find(({result}) => result === worstResult);
  return {...worstResult, lineIndex: worstLine?.lineIndex ?? null};
}
