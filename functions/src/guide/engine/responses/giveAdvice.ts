import {
  GUIDE_THEMES,
  LABELS,
  PHRASES,
  REPLY_LEXICON,
} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase, isPoolUnused, type Pool} from '../phrasing';
import type {Topic} from '../state';
import {findNameableTheme, hasIssue} from '../topic';
import type {Turn} from '../Turn';
import {advanceDialogue} from './advanceDialogue';
import {setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {startTechnique} from './techniques';

const RECOMMENDATION = compilePatterns(REPLY_LEXICON.recommendation);

function getTips(topic: Topic): Pool {
  if (topic.track === 'celebration') {
    return LABELS.celebration.tips;
  }
  const themeId = findNameableTheme(topic);
  return themeId === null ? PHRASES.generalTip : GUIDE_THEMES[themeId].tips;
}

/** Gives one practical tip for the topic. A second request gets a technique. */
export function giveAdvice(turn: Turn): void {
  const {topic} = turn.state;
  const tips = getTips(topic);
  if (
    turn.state.proposal !== null &&
    RECOMMENDATION.test(turn.message.cleanedText)
  ) {
    proposeSession(turn, PHRASES.recommendedOffer);
  } else if (turn.state.prompt === 'offer' && isPoolUnused(turn, tips)) {
    addPhrase(turn, tips);
    proposeSession(turn, PHRASES.recommendedOffer);
  } else if (!hasIssue(topic)) {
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
