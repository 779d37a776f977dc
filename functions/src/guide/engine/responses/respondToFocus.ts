import {GUIDE_THEMES, PHRASES, REPLY_LEXICON} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase} from '../phrasing';
import {addThemeEvidence, closeStages, hasIssue, resetTopic} from '../topic';
import {findPreviousTheme} from '../memory';
import type {Turn} from '../Turn';
import {advanceDialogue} from './advanceDialogue';
import {offerSession} from './offerSession';
import {recordAnswer} from './recordAnswer';

const CONTINUATION = compilePatterns(REPLY_LEXICON.continuation);

function adoptFocus(turn: Turn): boolean {
  const {state, focus, focusMessage} = turn;
  if (
    focus === null ||
    !focusMessage?.answer ||
    focusMessage.safety.verdict !== 'allow'
  ) {
    return false;
  }
  resetTopic(state);
  recordAnswer(turn, focusMessage.answer);
  addPhrase(turn, PHRASES.focusStart, {focus: focus.replace(/[.!?]+$/, '')});
  return true;
}

function adoptPreviousTopic(turn: Turn): boolean {
  const {topic} = turn.state;
  const themeId = findPreviousTheme(turn);
  if (
    themeId === undefined ||
    hasIssue(topic) ||
    !CONTINUATION.test(turn.message.cleanedText)
  ) {
    return false;
  }
  addThemeEvidence(topic, 'issue', [{themeId, probability: 1}]);
  closeStages(topic, 'issue');
  topic.turnCount = 1;
  addPhrase(turn, PHRASES.continuation, {
    subject: GUIDE_THEMES[themeId].subject,
  });
  return true;
}

/** Takes the issue from what the guide already knows: the profile's focus or the last conversation. */
export function respondToFocus(turn: Turn): boolean {
  const {request} = turn.message;
  const isForSession =
    turn.state.prompt === 'sessionTopic' || request?.kind === 'session';
  if (!adoptFocus(turn) && !adoptPreviousTopic(turn)) {
    return false;
  }
  if (isForSession) {
    offerSession(turn, request?.choices);
  } else {
    advanceDialogue(turn);
  }
  return true;
}
