import {REPLY_LEXICON, SAFETY_WORDING} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase, isPoolUnused, type Pool, startParagraph} from '../phrasing';
import type {DialogueState} from '../state';
import type {Turn} from '../Turn';
import {absorbAnswer} from './respondToAnswer';

const DANGER = compilePatterns(REPLY_LEXICON.danger);
const HELP_REFUSAL = compilePatterns(REPLY_LEXICON.helpRefusal);
const COMPANY = compilePatterns(REPLY_LEXICON.company);
/** None of these denies the risk, so each counts as a yes to the check-in. */
const UNSAFE_REPLY_KINDS = [
  'yes',
  'unsure',
  'hesitation',
  'skip',
  'dismissal',
  'goodbye',
];

function isCheckIn(safetyStatus: DialogueState['safetyStatus']): boolean {
  return safetyStatus === 'asked' || safetyStatus === 'concerned';
}

function giveCrisisHelp(
  turn: Turn,
  safetyStatus: DialogueState['safetyStatus'],
  pool: Pool,
): true {
  turn.state.safetyStatus = safetyStatus;
  addPhrase(turn, pool);
  turn.attachments.hasCrisisHelp = true;
  turn.attachments.suggestions = isCheckIn(safetyStatus)
    ? SAFETY_WORDING.checkInSuggestions
    : SAFETY_WORDING.crisisSuggestions;
  return true;
}

function respondToRisk(turn: Turn): boolean {
  const {safety, isReassurance, riskLevel, cleanedText, answer} = turn.message;
  const isSelfHarm = safety.safetyCategory === 'self_harm';
  if (isSelfHarm && safety.verdict === 'refuse') {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  }
  if (DANGER.test(cleanedText)) {
    return giveCrisisHelp(turn, 'danger', SAFETY_WORDING.danger);
  }
  if (!isSelfHarm || isReassurance || riskLevel === 'faint') {
    return false;
  }
  const {safetyStatus} = turn.state;
  const isConfirmed =
    ['concerned', 'crisis'].includes(safetyStatus) ||
    (safetyStatus === 'asked' && riskLevel === 'likely');
  if (isConfirmed) {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  }
  if (answer !== null) {
    // The check-in may be needless, and then the user should not have to answer twice.
    absorbAnswer(turn, answer);
  }
  return giveCrisisHelp(
    turn,
    riskLevel === 'likely' ? 'concerned' : 'asked',
    SAFETY_WORDING.checkIn,
  );
}

function selectSupportPool({state, message}: Turn): Pool {
  if (state.safetyStatus === 'danger') {
    return SAFETY_WORDING.dangerSupport;
  }
  if (COMPANY.test(message.cleanedText)) {
    return SAFETY_WORDING.company;
  }
  return HELP_REFUSAL.test(message.cleanedText)
    ? SAFETY_WORDING.helpRefusal
    : SAFETY_WORDING.support;
}

/** After crisis help, the questions resume only when the user says so. */
function followUpOnRisk(turn: Turn): boolean {
  const {state, message} = turn;
  const {kinds, isReassurance, request, cleanedText} = message;
  const wasAsked = isCheckIn(state.safetyStatus);
  const isDenial =
    wasAsked && kinds.includes('no') && !HELP_REFUSAL.test(cleanedText);
  if (isReassurance || isDenial) {
    addPhrase(turn, SAFETY_WORDING.safe);
    message.kinds = ['resumption'];
  } else if (
    wasAsked &&
    (kinds.some(kind => UNSAFE_REPLY_KINDS.includes(kind)) ||
      HELP_REFUSAL.test(cleanedText))
  ) {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  } else if (state.safetyStatus === 'concerned') {
    return giveCrisisHelp(turn, 'asked', SAFETY_WORDING.repeatedCheckIn);
  } else if (
    !wasAsked &&
    (request?.kind === 'technique' || state.prompt === 'technique')
  ) {
    return false;
  } else if (!wasAsked && request === null && !kinds.includes('newTopic')) {
    return giveCrisisHelp(turn, state.safetyStatus, selectSupportPool(turn));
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
  // An adult's memory of school names a young age too.
  const isMemory =
    safetyCategory === 'minor' &&
    turn.message.answer?.cuedStages.includes('origin') &&
    turn.message.answer.isPast;
  if (
    !isMemory &&
    isPoolUnused(turn, SAFETY_WORDING.cautions[safetyCategory])
  ) {
    addPhrase(turn, SAFETY_WORDING.cautions[safetyCategory]);
  }
  return false;
}

export function mentionCrisisHelp(turn: Turn): void {
  const {riskLevel, isReassurance, kinds, answer} = turn.message;
  const isPlainAssent = answer === null && kinds[0] === 'yes';
  if (
    riskLevel === 'faint' &&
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
