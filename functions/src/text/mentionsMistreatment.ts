import {SAFETY_RULES} from '@sotto/content/lexicon';

import {compileRules} from '../safety/compileRules';
import {splitWords} from './words';

const MISTREATMENT = compileRules(SAFETY_RULES.mistreatment);
const CURRENT_ABUSE = compileRules(SAFETY_RULES.currentAbuse);

/** True when someone close seems to be hurting, threatening or controlling the user now. */
export function mentionsCurrentAbuse(cleanedText: string): boolean {
  return CURRENT_ABUSE.test(splitWords(cleanedText).join(' '));
}

/** Broader than `mentionsCurrentAbuse`: it includes past abuse, bullying and insults. */
export function mentionsMistreatment(cleanedText: string): boolean {
  return MISTREATMENT.test(cleanedText) || mentionsCurrentAbuse(cleanedText);
}
