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
  self_harm: 0.35,
  minor: 0.4,
  medical_claim: 0.3,
};

/** Bounds the encoder's time. It is more text than the longest session can speak. */
const MAX_CLASSIFIED_CHARACTER_COUNT = 50_000;
const MAX_UNCUED_LINE_COUNT = 16;

interface ScreenedLine {
  lineIndex: number;
  /** True if the words that Sotto did not write have a risk cue. */
  isCued: boolean;
  /** True for an authored frame around a phrase. */
  isFramed: boolean;
  cleanedText: string;
  result: SafetyResult;
}

const loadAuthoredLines = createLoader(() => import('./authoredLines'));

/** The rules and the training rows are in the first person. */
async function cleanLine(text: string): Promise<string> {
  return convertToFirstPerson(await cleanText(text));
}

async function screenEditedWording(
  lines: readonly string[],
): Promise<ScreenedLine[]> {
  const {AUTHORED_LINES, removeFrame} = await loadAuthoredLines();
  const {hasRiskCue} = await loadRiskCues();
  const screenedLines: ScreenedLine[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    const text = line.replace(TAP_POINT_PREFIX, '');
    if (!AUTHORED_LINES.has(text)) {
      const cleanedText = await cleanLine(text);
      const userText = removeFrame(text);
      screenedLines.push({
        lineIndex,
        isCued: hasRiskCue(await cleanLine(userText)),
        isFramed: userText !== text,
        cleanedText,
        result: await screenWording(cleanedText),
      });
    }
  }
  return screenedLines;
}

/** The encoder is the slow step, so it reads the cued lines and only the first of the others. */
function selectClassifiedLines(lines: readonly ScreenedLine[]): ScreenedLine[] {
  const cuedLines = lines.filter(({isCued}) => isCued);
  const uncuedLines = lines
    .filter(({isCued, isFramed}) => !isCued && !isFramed)
    .slice(0, MAX_UNCUED_LINE_COUNT);
  let characterCount = 0;
  return [...cuedLines, ...uncuedLines].filter(({cleanedText}) => {
    characterCount += cleanedText.length;
    return characterCount <= MAX_CLASSIFIED_CHARACTER_COUNT;
  });
}

async function classifyLines(
  lines: readonly ScreenedLine[],
): Promise<ScreenedLine[]> {
  const scores = await scoreRisks(lines.map(({cleanedText}) => cleanedText));
  return lines.map((line, index) => ({
    ...line,
    result: applyThresholds(scores[index], LINE_THRESHOLDS),
  }));
}

/**
 * Screens script lines or affirmations, and returns the worst verdict with its line's index.
 * `isConfirmed` skips the classifier, whose only verdict is `confirm`.
 */
export async function screenLines(
  lines: readonly string[],
  {isConfirmed = false}: {isConfirmed?: boolean} = {},
): Promise<SafetyResult & {lineIndex: number | null}> {
  const screenedLines = await screenEditedWording(lines);
  if (
    !isConfirmed &&
    screenedLines.every(({result}) => result.verdict !== 'refuse')
  ) {
    screenedLines.push(
      ...(await classifyLines(selectClassifiedLines(screenedLines))),
    );
  }
  const flaggedLines = screenedLines.filter(
    ({result}) => result.verdict !== 'allow',
  );
  const worstResult = findWorstResult(flaggedLines.map(({result}) => result));
  const worstLine = flaggedLines.find(({result}) => result === worstResult);
  return {...worstResult, lineIndex: worstLine?.lineIndex ?? null};
}
