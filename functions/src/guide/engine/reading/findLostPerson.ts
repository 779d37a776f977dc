import {ANSWER_LEXICON} from '@sotto/content/guide';

const LOST_PERSON = new RegExp(ANSWER_LEXICON.lostPerson);

/** The relation in "my father died". */
export function findLostPerson(content: string): string | null {
  return LOST_PERSON.exec(content)?.slice(1).find(Boolean) ?? null;
}
