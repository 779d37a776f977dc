import {type Affirmation, MAX_WIDGET_AFFIRMATION_COUNT} from '../profile';

export const STARTER_AFFIRMATION_COUNTS = {min: 3, max: 10};
export const MAX_AFFIRMATION_COUNT = 50;

export function countWidgetAffirmations(affirmations: Affirmation[]): number {
  return affirmations.filter(({showInWidget}) => showInWidget).length;
}

export function isWidgetFull(affirmations: Affirmation[]): boolean {
  return countWidgetAffirmations(affirmations) >= MAX_WIDGET_AFFIRMATION_COUNT;
}

/** Two devices can flag more than the widget holds between them. Only the first rows keep their flag. */
export function limitWidgetFlags(affirmations: Affirmation[]): Affirmation[] {
  const widgetRows = affirmations
    .filter(({showInWidget}) => showInWidget)
    .slice(0, MAX_WIDGET_AFFIRMATION_COUNT);
  return affirmations.map(row => ({
    ...row,
    showInWidget: widgetRows.includes(row),
  }));
}

/** The row that follows `affirmations`. It is flagged for the widget unless the widget is full. */
export function createAffirmation(
  affirmations: Affirmation[],
  {id, text}: Pick<Affirmation, 'id' | 'text'>,
): Affirmation {
  return {
    id,
    text,
    showInWidget: !isWidgetFull(affirmations),
    order: Math.max(-1, ...affirmations.map(({order}) => order)) + 1,
  };
}

/** Renumbers the whole list, since two devices can have given two rows the same `order`. */
export function moveAffirmation(
  affirmations: Affirmation[],
  sourceIndex: number,
  targetIndex: number,
): Affirmation[] {
  const rows = [...affirmations];
  const [movedRow] = rows.splice(sourceIndex, 1);
  rows.splice(targetIndex, 0, movedRow);
  return rows.map((row, order) => ({...row, order}));
}
