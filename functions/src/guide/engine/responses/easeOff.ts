import {PHRASES} from '@sotto/content/guide';

import {addPhrase, isPoolUnused, type Pool} from '../phrasing';
import {isStage} from '../state';
import {hasIssue} from '../topic';
import type {Turn} from '../Turn';
import {askQuestion} from './advanceDialogue';
import {setPrompt} from './prompts';

/** Offers an exercise once, and afterwards only says that nothing is required. */
export function offerPracticalHelp(turn: Turn): void {
  if (turn.state.proposal !== null) {
    addPhrase(turn, PHRASES.noObligation);
    setPrompt(turn, 'offer');
  } else if (isPoolUnused(turn, PHRASES.practicalQuestion)) {
    addPhrase(turn, PHRASES.practicalQuestion);
    setPrompt(turn, 'alternative');
  } else {
    addPhrase(turn, PHRASES.noPressure);
    setPrompt(turn, 'open');
  }
}

/**
 * For a user who resists the questions: asks once what they want, which probes nothing, and then
 * stops asking. `issuePool` words that question while the issue is unknown.
 */
export function easeOff(
  turn: Turn,
  issuePool: Pool = PHRASES.gentleQuestion,
): void {
  const {topic, prompt} = turn.state;
  if (
    !isStage(prompt) ||
    topic.askedStages.includes('aspiration') ||
    topic.closedStages.includes('aspiration')
  ) {
    offerPracticalHelp(turn);
  } else if (topic.track === 'celebration') {
    askQuestion(turn, 'aspiration');
  } else if (hasIssue(topic)) {
    askQuestion(turn, 'aspiration', PHRASES.gentleQuestion);
  } else if (isPoolUnused(turn, issuePool)) {
    askQuestion(turn, 'issue', issuePool);
  } else {
    offerPracticalHelp(turn);
  }
}
