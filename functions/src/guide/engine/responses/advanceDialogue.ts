import {LABELS, PHRASES, STAGE_WORDING} from '@sotto/content/guide';

import {addPhrase, startParagraph} from '../phrasing';
import {isStage, type Stage} from '../state';
import {closeStages} from '../topic';
import {findRememberedOrigin} from '../memory';
import type {Turn} from '../Turn';
import {setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {findOpenStage, getQuestionPool, recordQuestion} from './questions';
import {summarizeTopic} from './summarizeTopic';

export function askQuestion(
  turn: Turn,
  stage: Stage,
  pool = getQuestionPool(turn, stage),
): void {
  const {topic} = turn.state;
  addPhrase(turn, pool, {
    feeling: topic.feeling ?? '',
    occasion: topic.occasion ?? '',
  });
  recordQuestion(topic, stage);
  turn.state.prompt = stage;
  turn.attachments.suggestions =
    topic.track === 'pattern'
      ? STAGE_WORDING[stage].suggestions
      : LABELS.trackSuggestions;
}

function recallOrigin(turn: Turn): boolean {
  const origin = findRememberedOrigin(turn);
  if (origin === undefined) {
    return false;
  }
  startParagraph(turn);
  addPhrase(
    turn,
    origin.quote === null ? PHRASES.unquotedOriginRecall : PHRASES.originRecall,
    {quote: origin.quote ?? ''},
  );
  turn.state.topic.hasRecalledOrigin = true;
  closeStages(turn.state.topic, 'origin');
  return true;
}

export function concludeTopic(turn: Turn): void {
  startParagraph(turn);
  summarizeTopic(turn);
  startParagraph(turn);
  proposeSession(turn, PHRASES.offer);
}

function keepListening(turn: Turn): void {
  const {state, message} = turn;
  // Someone who is still telling their story is not hurried toward the card.
  const mentionsProposal = state.proposal !== null && message.answer === null;
  addPhrase(
    turn,
    mentionsProposal ? PHRASES.openProposalReminder : PHRASES.openQuestion,
  );
  const idlePrompt = state.prompt === 'listening' ? 'listening' : 'open';
  setPrompt(turn, state.proposal === null ? idlePrompt : 'offer');
}

/** Ends the reply with the next open question, or with the summary and the offer when none is left. */
export function advanceDialogue(turn: Turn): void {
  const {topic} = turn.state;
  const stage = findOpenStage(topic);
  if (topic.isConcluded) {
    keepListening(turn);
  } else if (stage === undefined) {
    concludeTopic(turn);
  } else if (stage === 'origin' && recallOrigin(turn)) {
    advanceDialogue(turn);
  } else {
    askQuestion(turn, stage);
  }
}

/** Asks the pending question in other words. It does not count as a second attempt. */
export function repeatQuestion(turn: Turn): void {
  const {topic, prompt} = turn.state;
  topic.askedStages = topic.askedStages.filter(stage => stage !== prompt);
  if (isStage(prompt) && !topic.closedStages.includes(prompt)) {
    askQuestion(turn, prompt);
  } else {
    advanceDialogue(turn);
  }
}
