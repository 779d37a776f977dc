import {
  type ScriptLine,
  type ScriptTiming,
  TAP_POINT_LABELS,
  TAP_POINTS,
} from '../scripts';

/** A caption appears this long before its line, which covers the tick interval and a seek that lands early. */
const CAPTION_LEAD_SEC = 0.25;

/** The index of the line that started last, or -1 before the first line. */
export function findLineIndex(
  {lines, cycleDurationSec}: ScriptTiming,
  positionSec: number,
): number {
  const cyclePositionSec = cycleDurationSec
    ? positionSec % cycleDurationSec
    : positionSec;
  return (
    lines.filter(line => line.startSec <= cyclePositionSec + CAPTION_LEAD_SEC)
      .length - 1
  );
}

/** Where the line starts. In a subliminal, this is within the cycle that contains `positionSec`. */
export function getLineStartSec(
  {lines, cycleDurationSec}: ScriptTiming,
  lineIndex: number,
  positionSec: number,
): number {
  const cycleStartSec = cycleDurationSec
    ? positionSec - (positionSec % cycleDurationSec)
    : 0;
  return cycleStartSec + lines[lineIndex].startSec;
}

/** Counts the tapping rounds that `script` starts. A round starts whenever the point order restarts. */
export function countRounds(script: ScriptLine[]): number {
  const pointIndexes = script.flatMap(({tapPoint}) =>
    tapPoint && tapPoint !== 'side_of_hand'
      ? [TAP_POINTS.indexOf(tapPoint)]
      : [],
  );
  return pointIndexes.filter(
    (pointIndex, index) => index === 0 || pointIndex < pointIndexes[index - 1],
  ).length;
}

/** The line without the point label that a tapping line starts with. */
export function getCaptionText({line, tapPoint}: ScriptLine): string {
  if (!tapPoint) {
    return line;
  }
  return line.replace(
    new RegExp(`^${TAP_POINT_LABELS[tapPoint]}[.:,]\\s+`, 'i'),
    '',
  );
}
