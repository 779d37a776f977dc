export interface Figure {
  name: string;
  value: string;
  target?: string;
}

export function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}

/** The share of `outcomes` that are true. There is no figure when there are no outcomes. */
export function createRateFigures(
  name: string,
  outcomes: readonly boolean[],
  target?: string,
): Figure[] {
  if (outcomes.length === 0) {
    return [];
  }
  const trueCount = outcomes.filter(Boolean).length;
  const percent = formatPercent(trueCount / outcomes.length);
  return [
    {name, value: `${percent} (${trueCount}/${outcomes.length})`, target},
  ];
}

export function formatFigure({name, value, target}: Figure): string {
  const targetText = target === undefined ? '' : `target ${target}`;
  return `  ${name.padEnd(52)}${value.padEnd(20)}${targetText}`.trimEnd();
}
