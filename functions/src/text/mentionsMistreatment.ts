import {TOPICS} from '@sotto/content/lexicon';

import {compilePatterns} from './words';

const MISTREATMENT = compilePatterns(TOPICS.harmfulContexts);

/** True when someone may be abusing, threatening or controlling the user. */
export function mentionsMistreatment(cleanedText: string): boolean {
  return MISTREATMENT.test(cleanedText);
}
