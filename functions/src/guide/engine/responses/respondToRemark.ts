import {PHRASES, REMARK_WORDING} from '@sotto/content/guide';

import {addPhrase} from '../phrasing';
import {findShortReply} from '../reading/shortReplies';
import type {MessageKind} from '../reading/UserMessage';
import {isStage} from '../state';
import {closeStages, hasIssue} from '../topic';
import type {Turn} from '../Turn';
import {FOLLOW_UPS} from './followUps';
import {closeProposal, setPrompt} from './prompts';
import {recordMentionedTheme} from './recordAnswer';
import {answerSideQuestion} from './respondToQuestion';
import {offerSession} from './offerSession';
import {startTechnique} from './techniques';
import {stopAsking} from './unansweredQuestions';

const MAX_MISS_COUNT = 3;
const MISS_KINDS: MessageKind[] = ['no', 'unsure', 'skip'];
const ACCEPTING_KINDS: MessageKind[] = [
  'yes',
  'liking',
  'confirmation',
  'partialAgreement',
  'next',
];

export function acknowledgeRemark(turn: Turn): void {
  const wording: Partial<Record<MessageKind, string[]>> = REMARK_WORDING;
  const pool = wording[turn.message.kind];
  if (pool !== undefined) {
    addPhrase(turn, pool);
  }
}

/** Returns false when nothing is on offer. */
function acceptOffer(turn: Turn): boolean {
  const {prompt, topic, discussedModality} = turn.state;
  if (prompt === 'offer') {
    if (['confirmation', 'partialAgreement'].includes(turn.message.kind)) {
      acknowledgeRemark(turn);
    }
    // A yes in words only shows the card again, because approval is the user's tap.
    offerSession(turn);
  } else if (
    prompt === 'invitation' ||
    prompt === 'sessionTopic' ||
    (hasIssue(topic) && discussedModality !== null)
  ) {
    closeStages(topic, 'issue');
    offerSession(turn);
  } else if (prompt === 'choice' || prompt === 'alternative') {
    startTechnique(turn);
  } else if (prompt === 'mantra') {
    addPhrase(turn, PHRASES.mantraAccepted);
    setPrompt(turn, prompt);
  } else {
    return false;
  }
  return true;
}

export function respondToRemark(turn: Turn): void {
  const {state} = turn;
  const {kind} = turn.message;
  answerSideQuestion(turn);
  const savesSession = kind === 'saveMantra' && state.prompt === 'offer';
  if ((ACCEPTING_KINDS.includes(kind) || savesSession) && acceptOffer(turn)) {
    return;
  }
  // Any other refusal to answer than "skip" is about the questions, and leaves the proposal open.
  const isDecline =
    kind === 'no' ||
    (kind === 'skip' && findShortReply(turn.message.cleanedText) !== null);
  if (isDecline && state.prompt === 'offer') {
    return closeProposal(turn);
  }
  recordMentionedTheme(turn);
  acknowledgeRemark(turn);
  if (isStage(state.prompt) && MISS_KINDS.includes(kind)) {
    state.missCount += 1;
  }
  if (state.missCount >= MAX_MISS_COUNT && kind !== 'no') {
    stopAsking(turn);
  } else {
    FOLLOW_UPS[kind]?.(turn);
  }
}
