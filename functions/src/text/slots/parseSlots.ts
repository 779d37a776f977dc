import {TOPICS} from '@sotto/content/lexicon';
import type {ThemeId} from '@sotto/domain/themes';

import type {Slot} from '../extractSlots';
import {hasHarmfulGoal} from '../hasHarmfulGoal';
import {compilePatterns} from '../words';
import {findGoals} from './findGoals';
import {findHabits} from './findHabits';
import {findNounPhrases} from './findNounPhrases';
import {findPossessions} from './findPossessions';
import {findThemeTopics} from './findThemeTopics';
import {findTopics} from './findTopics';
import {isAffirmable} from './slotTypes';
import {splitClauses} from './tokens';

const MISTREATMENT = compilePatterns(TOPICS.harmfulContexts);
const ATTACHMENT = compilePatterns([
  ...TOPICS.owned.person,
  ...TOPICS.implied.person,
  ...TOPICS.attachments,
]);

export async function parseSlots(
  cleanedText: string,
  themeId: ThemeId | undefined,
): Promise<Slot[]> {
  const clauses = await splitClauses(cleanedText);
  const isHarmful = await hasHarmfulGoal(cleanedText, 'slots');
  // No script may draw the user closer to someone who may be mistreating them.
  const isSafe = ({phrase}: Slot): boolean =>
    !(MISTREATMENT.test(cleanedText) && ATTACHMENT.test(phrase));
  const slots = [
    ...(isHarmful ? [] : clauses.flatMap(findGoals)),
    ...clauses.flatMap(findHabits),
    ...clauses.flatMap(findPossessions),
    ...clauses.flatMap(findTopics),
  ].filter(isSafe);
  if (themeId !== undefined && !isHarmful) {
    const looseSlots = [
      ...findThemeTopics(cleanedText, themeId),
      ...(slots.some(isAffirmable) ? [] : clauses.flatMap(findNounPhrases)),
    ];
    slots.push(...looseSlots.filter(isSafe).slice(0, 1));
  }
  return slots.filter(
    (slot, index) =>
      slots.findIndex(({phrase}) => phrase === slot.phrase) === index,
  );
}
