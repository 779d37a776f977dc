import {PHRASES, REMARK_WORDING} from '@sotto/content/guide';

import {addPhrase} from '../phrasing';
import type {MessageKind} from '../reading/UserMessage';
import {isStage} from '../state';
import {closeStages} from '../topic';
import type {Turn} from '../Turn';
import {FOLLOW_UPS, stopAsking} from './followUps';
import {closeProposal, setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {recordMentionedTheme} from './recordAnswer';
import {offerSession} from './respondToRequest';
import {startTechnique} from './techniques';

const MAX_MISS_COUNT = 3;
const MISS_KINDS: MessageKind[] = ['no', 'unsure', 'dismissal', 'skip'];
const ACCEPTING_KINDS: MessageKind[] = [
  'yes',
  'liking',
  'confirmation',
  'next',
];
const TOPICAL_KINDS: MessageKind[] = [
  'advice',
  'skepticism',
  'discouragement',
  'realProblem',
  'venting',
  'hurry',
];
const DECLINING_KINDS: MessageKind[] = ['no', 'skip'];

export function acknowledgeRemark(turn: Turn): void {
  const wording: Partial<Record<MessageKind, string[]>> = REMARK_WORDING;
  const pool = wording[turn.message.kind];
  if (pool !== undefined) {
    addPhrase(turn, pool);
  }
}

/** Returns false when nothing is on offer. */
function acceptOffer(turn: Turn): boolean {
  const {prompt} = turn.state;
  if (prompt === 'offer') {
    // A yes in words only shows the card again, because approval is the user's tap.
    proposeSession(turn, PHRASES.repeatedOffer);
  } else if (prompt === 'invitation' || prompt === 'sessionTopic') {
    closeStages(turn.state.topic, 'issue');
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
  if (ACCEPTING_KINDS.includes(kind) && acceptOffer(turn)) {
    return;
  }
  if (DECLINING_KINDS.includes(kind) && state.prompt === 'offer') {
    return closeProposal(turn);
  }
  if (TOPICAL_KINDS.includes(kind)) {
    recordMentionedTheme(turn);
  }
  acknowledgeRemark(turn);
  if (isStage(state.prompt) && MISS_KINDS.includes(kind)) {
    state.missCount += 1;
  }
  if (state.missCount >= MAX_MISS_COUNT) {
    stopAsking(turn);
  } else {
    FOLLOW_UPS[kind]?.(turn);
  }
}
