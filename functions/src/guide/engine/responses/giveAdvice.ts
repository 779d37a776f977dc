import {GUIDE_THEMES, PHRASES} from '@sotto/content/guide';

import {addPhrase, isPoolUnused} from '../phrasing';
import {findNameableTheme, hasIssue} from '../topic';
import type {Turn} from '../Turn';
import {advanceDialogue} from './advanceDialogue';
import {setPrompt} from './prompts';
import {startTechnique} from './techniques';

/** Gives one practical tip for the topic. A second request gets a technique. */
export function giveAdvice(turn: Turn): void {
  const {topic} = turn.state;
  const themeId = findNameableTheme(topic);
  const tips =
    themeId === null ? PHRASES.generalTip : GUIDE_THEMES[themeId].tips;
  if (!hasIssue(topic)) {
    addPhrase(turn, PHRASES.earlyAdvice);
    advanceDialogue(turn);
  } else if (isPoolUnused(turn, tips)) {
    addPhrase(turn, tips);
    addPhrase(turn, PHRASES.adviceQuestion);
    setPrompt(turn, 'alternative');
  } else {
    startTechnique(turn);
  }
}
