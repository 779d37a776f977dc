import {REPLY_LEXICON, SAFETY_WORDING} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase, isPoolUnused, type Pool, startParagraph} from '../phrasing';
import type {DialogueState} from '../state';
import type {Turn} from '../Turn';
import {absorbAnswer} from './respondToAnswer';

const DANGER = compilePatterns(REPLY_LEXICON.danger);

function giveCrisisHelp(
  turn: Turn,
  safetyStatus: DialogueState['safetyStatus'],
  pool: Pool,
): true {
  turn.state.safetyStatus = safetyStatus;
  addPhrase(turn, pool);
  turn.attachments.hasCrisisHelp = true;
  turn.attachments.suggestions =
    safetyStatus === 'asked'
      ? SAFETY_WORDING.checkInSuggestions
      : SAFETY_WORDING.crisisSuggestions;
  return true;
}

function respondToRisk(turn: Turn): boolean {
  const {safety, isReassurance, hasFaintRisk, cleanedText, answer} =
    turn.message;
  const isSelfHarm = safety.safetyCategory === 'self_harm';
  if (isSelfHarm && safety.verdict === 'refuse') {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  }
  if (DANGER.test(cleanedText)) {
    return giveCrisisHelp(turn, 'danger', SAFETY_WORDING.danger);
  }
  if (!isSelfHarm || isReassurance || hasFaintRisk) {
    return false;
  }
  if (turn.state.safetyStatus === 'crisis') {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  }
  if (answer !== null) {
    // The check-in may be needless, and then the user should not have to answer twice.
    absorbAnswer(turn, answer);
  }
  return giveCrisisHelp(turn, 'asked', SAFETY_WORDING.checkIn);
}

/** After crisis help, the questions resume only when the user says so. */
function followUpOnRisk(turn: Turn): boolean {
  const {state, message} = turn;
  const {kinds, isReassurance, request} = message;
  const wasAsked = state.safetyStatus === 'asked';
  if (isReassurance || (wasAsked && kinds.includes('no'))) {
    addPhrase(turn, SAFETY_WORDING.safe);
    message.kinds = ['resumption'];
  } else if (
    wasAsked &&
    kinds.some(kind => ['yes', 'unsure', 'hesitation'].includes(kind))
  ) {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  } else if (
    !wasAsked &&
    (request?.kind === 'technique' || state.prompt === 'technique')
  ) {
    return false;
  } else if (!wasAsked && request === null && !kinds.includes('newTopic')) {
    return giveCrisisHelp(
      turn,
      state.safetyStatus,
      state.safetyStatus === 'danger'
        ? SAFETY_WORDING.dangerSupport
        : SAFETY_WORDING.support,
    );
  }
  state.safetyStatus = 'clear';
  return false;
}

function respondToRestriction(turn: Turn): boolean {
  const {verdict, safetyCategory} = turn.message.safety;
  if (safetyCategory === null || safetyCategory === 'self_harm') {
    return false;
  }
  if (verdict === 'refuse' || safetyCategory === 'language') {
    addPhrase(turn, SAFETY_WORDING.refusals[safetyCategory]);
    return true;
  }
  if (isPoolUnused(turn, SAFETY_WORDING.cautions[safetyCategory])) {
    addPhrase(turn, SAFETY_WORDING.cautions[safetyCategory]);
  }
  return false;
}

export function mentionCrisisHelp(turn: Turn): void {
  const {hasFaintRisk, isReassurance, kinds, answer} = turn.message;
  const isPlainAssent = answer === null && kinds[0] === 'yes';
  if (
    hasFaintRisk &&
    !isReassurance &&
    !isPlainAssent &&
    !turn.attachments.hasCrisisHelp
  ) {
    startParagraph(turn);
    addPhrase(turn, SAFETY_WORDING.mention);
  }
}

export function respondToSafety(turn: Turn): boolean {
  return (
    respondToRisk(turn) ||
    (turn.state.safetyStatus !== 'clear' && followUpOnRisk(turn)) ||
    respondToRestriction(turn)
  );
}
