import {TOPICS} from '@sotto/content/lexicon';
import type {ThemeId} from '@sotto/domain/themes';

import type {Slot} from '../extractSlots';
import {hasHarmfulGoal} from '../hasHarmfulGoal';
import {mentionsMistreatment} from '../mentionsMistreatment';
import {compilePatterns} from '../words';
import {findConcerns} from './findConcerns';
import {findGoals} from './findGoals';
import {findHabits} from './findHabits';
import {findNounPhrases} from './findNounPhrases';
import {findPersons} from './findPersons';
import {findSituations} from './findSituations';
import {findSubjects} from './findSubjects';
import {findThemeTopics} from './findThemeTopics';
import {findTopics} from './findTopics';
import {findDecisions, findUndertakings} from './findUndertakings';
import {markSentenceEnds} from './markSentenceEnds';
import {isAim} from './slotTypes';
import {splitClauses} from './tokens';

const FINDERS = [
  findGoals,
  findDecisions,
  findUndertakings,
  findHabits,
  findPersons,
  findSubjects,
  findSituations,
  findTopics,
  findNounPhrases,
  findConcerns,
];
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
  const clauses = await splitClauses(markSentenceEnds(cleanedText));
  const isHarmful = await hasHarmfulGoal(cleanedText, 'slots');
  const mayBeHarmful = await hasHarmfulGoal(cleanedText, 'unlistedAim');
  const isMistreated = mentionsMistreatment(cleanedText);
  // Any other phrase could lend a harmful aim support: "when I bet the rent".
  const finders = isHarmful ? [findHabits] : FINDERS;
  const isSafe = (slot: Slot): boolean =>
    (!isMistreated || suitsMistreatedUser(slot)) &&
    !(mayBeHarmful && slot.isUnlisted && isAim(slot));
  const statedSlots = finders.flatMap(findSlots => clauses.flatMap(findSlots));
  const inferredSlots =
    themeId === undefined || isHarmful ? [] : findThemeTopics(clauses, themeId);
  const slots = [
    ...statedSlots.filter(isSafe),
    ...inferredSlots.filter(isSafe).slice(0, 1),
  ];
  return slots.filter(
    (slot, index) =>
      slots.findIndex(
        ({type, phrase}) => type === slot.type && phrase === slot.phrase,
      ) === index,
  );
}
