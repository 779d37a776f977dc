import {FRAMES} from '@sotto/content/frames';
import {TOPICS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {compilePatterns} from '../words';
import {findGoals} from './findGoals';
import {findHabits} from './findHabits';
import {findNounPhrases} from './findNounPhrases';
import {findPossessions} from './findPossessions';
import {findTopics} from './findTopics';
import {splitClauses} from './tokens';

const MISTREATMENT = compilePatterns(TOPICS.harmfulContexts);
const ATTACHMENT = compilePatterns([
  ...TOPICS.owned.person,
  ...TOPICS.implied.person,
  ...TOPICS.attachments,
]);

export async function parseSlots(cleanedText: string): Promise<Slot[]> {
  const clauses = await splitClauses(cleanedText);
  const slots = [findGoals, findHabits, findPossessions, findTopics]
    .flatMap(findSlots => clauses.flatMap(clause => findSlots(clause)))
    .filter(
      (slot, index, allSlots) =>
        allSlots.findIndex(({phrase}) => phrase === slot.phrase) === index,
    );
  if (slots.every(({type}) => FRAMES[type].affirmations.length === 0)) {
    slots.push(...clauses.flatMap(findNounPhrases).slice(0, 1));
  }
  // No script may draw the user closer to someone who may be mistreating them.
  return MISTREATMENT.test(cleanedText)
    ? slots.filter(({phrase}) => !ATTACHMENT.test(phrase))
    : slots;
}
