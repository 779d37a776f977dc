import {PHRASES, REMARK_WORDING} from '@sotto/content/guide';

import {addPhrase} from '../phrasing';
import type {ReplyKind} from '../reading/splitMessage';
import {isTracing} from '../state';
import type {Turn} from '../Turn';
import {FOLLOW_UPS, stopAsking} from './followUps';
import {closeProposal} from './prompts';
import {proposeSession} from './proposals';
import {offerSession} from './respondToRequest';
import {startTechnique} from './techniques';

const MAX_MISS_COUNT = 3;
const MISS_KINDS: ReplyKind[] = ['no', 'unsure', 'dismissal', 'skip'];

export function acknowledgeRemark(turn: Turn, kind: ReplyKind): void {
  const wording: Partial<Record<ReplyKind, string[]>> = REMARK_WORDING;
  if (wording[kind] !== undefined) {
    addPhrase(turn, wording[kind]);
  }
}

/** A yes in words only shows the card again, because approval is the user's tap. */
function respondToDecision(turn: Turn): boolean {
  const {prompt, discussedModality} = turn.state;
  const {kinds} = turn.message;
  const decision = kinds.find(kind => kind !== 'thanks');
  if (
    prompt === 'offer' &&
    ['no', 'skip', 'dismissal'].includes(decision ?? '')
  ) {
    closeProposal(turn);
  } else if (
    prompt === 'offer' &&
    (decision === 'yes' || decision === 'next')
  ) {
    proposeSession(turn, PHRASES.repeatedOffer);
  } else if (prompt === 'invitation' && decision === 'yes') {
    offerSession(turn, discussedModality ? {modality: discussedModality} : {});
  } else if (prompt === 'sessionTopic' && decision === 'yes') {
    offerSession(turn);
  } else if (['choice', 'alternative'].includes(prompt) && kinds[0] === 'yes') {
    startTechnique(turn);
  } else {
    return false;
  }
  return true;
}

export function respondToRemark(turn: Turn): void {
  const {state} = turn;
  const [kind = 'hesitation'] = turn.message.kinds;
  if (respondToDecision(turn)) {
    return;
  }
  acknowledgeRemark(turn, kind);
  if (isTracing(state.prompt) && MISS_KINDS.includes(kind)) {
    state.missCount += 1;
  }
  if (state.missCount >= MAX_MISS_COUNT) {
    stopAsking(turn);
  } else {
    FOLLOW_UPS[kind]?.(turn);
  }
}
