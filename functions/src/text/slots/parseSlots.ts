import {TOPICS} from '@sotto/content/lexicon';
import type {ThemeId} from '@sotto/domain/themes';

import type {Slot} from '../extractSlots';
import {hasHarmfulGoal} from '../hasHarmfulGoal';
import {mentionsMistreatment} from '../mentionsMistreatment';
import {compilePatterns} from '../words';
import {findGoals} from './findGoals';
import {findHabits} from './findHabits';
import {findNounPhrases} from './findNounPhrases';
import {findPossessions} from './findPossessions';
import {findSituations} from './findSituations';
import {findThemeTopics} from './findThemeTopics';
import {findTopics} from './findTopics';
import {isAffirmable} from './slotTypes';
import {splitClauses} from './tokens';

const ATTACHMENT = compilePatterns([
  ...TOPICS.owned.person,
  ...TOPICS.owned.child,
  ...TOPICS.implied.person,
  ...TOPICS.attachments,
]);

/** No script may draw the user closer to someone who mistreats them, or blame a habit of theirs. */
function suitsMistreatedUser({type, phrase}: Slot): boolean {
  return type !== 'habit' && type !== 'temptation' && !ATTACHMENT.test(phrase);
}

export async function parseSlots(
  cleanedText: string,
  themeId: ThemeId | undefined,
): Promise<Slot[]> {
  const clauses = await splitClauses(cleanedText);
  const isHarmful = await hasHarmfulGoal(cleanedText, 'slots');
  const isMistreated = mentionsMistreatment(cleanedText);
  const isSafe = (slot: Slot): boolean =>
    !isMistreated || suitsMistreatedUser(slot);
  const slots = [
    ...(isHarmful ? [] : clauses.flatMap(findGoals)),
    ...clauses.flatMap(findHabits),
    ...clauses.flatMap(findPossessions),
    ...clauses.flatMap(findSituations),
    ...clauses.flatMap(findTopics),
  ].filter(isSafe);
  if (themeId !== undefined && !isHarmful) {
    const nounPhrases = slots.some(isAffirmable)
      ? []
      : clauses.flatMap(findNounPhrases);
    const looseSlots = [
      ...findThemeTopics(cleanedText, themeId),
      ...nounPhrases,
    ];
    slots.push(...looseSlots.filter(isSafe).slice(0, 1));
  }
  return slots.filter(
    (slot, index) =>
      slots.findIndex(({phrase}) => phrase === slot.phrase) === index,
  );
}
