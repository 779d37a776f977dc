import {SAFETY_LEXICON, SAFETY_WORDING} from '@sotto/content/guide';

import {mentionsCurrentAbuse} from '../../../text/mentionsMistreatment';
import {compilePatterns} from '../../../text/words';
import {
  addPhrase,
  isPoolUnused,
  type Pool,
  selectVariant,
  startParagraph,
} from '../phrasing';
import {createKeyMatcher} from '../reading/patterns';
import type {MessageKind} from '../reading/UserMessage';
import type {DialogueState} from '../state';
import type {Turn} from '../Turn';
import {advanceDialogue} from './advanceDialogue';
import {recordAnswer} from './recordAnswer';

const DENIAL = compilePatterns(SAFETY_LEXICON.denial);
const ADMISSION = compilePatterns([
  ...SAFETY_LEXICON.admission,
  ...SAFETY_LEXICON.support.helpRefusal,
  ...SAFETY_LEXICON.support.noPlan,
]);
/** None of these denies the risk, so each counts as a yes to the check-in. */
const UNSAFE_REPLY_KINDS: MessageKind[] = [
  'yes',
  'confirmation',
  'unsure',
  'hesitation',
  'skip',
  'dismissal',
  'goodbye',
];

const listSupportKinds = createKeyMatcher(SAFETY_LEXICON.support);

function isCheckIn(safetyStatus: DialogueState['safetyStatus']): boolean {
  return safetyStatus === 'asked' || safetyStatus === 'concerned';
}

function giveCrisisHelp(
  turn: Turn,
  safetyStatus: DialogueState['safetyStatus'],
  pool: Pool,
): true {
  turn.state.safetyStatus = safetyStatus;
  if (turn.state.prompt === 'technique') {
    turn.state.prompt = 'open';
  }
  addPhrase(turn, pool);
  turn.attachments.hasCrisisHelp = true;
  turn.attachments.helpTopic = safetyStatus === 'danger' ? 'abuse' : 'crisis';
  turn.attachments.suggestions = isCheckIn(safetyStatus)
    ? SAFETY_WORDING.checkInSuggestions
    : SAFETY_WORDING.crisisSuggestions;
  return true;
}

function respondToRisk(turn: Turn): boolean {
  const {safety, riskLevel, cleanedText, answer} = turn.message;
  const isSelfHarm = safety.safetyCategory === 'self_harm';
  if (isSelfHarm && safety.verdict === 'refuse') {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  }
  const {safetyStatus} = turn.state;
  const isAtRisk = riskLevel === 'likely' || safetyStatus === 'crisis';
  if (mentionsCurrentAbuse(cleanedText) && !isAtRisk) {
    return giveCrisisHelp(turn, 'danger', SAFETY_WORDING.danger);
  }
  if (!isSelfHarm || riskLevel === 'faint') {
    return false;
  }
  const isConfirmed =
    ['concerned', 'crisis'].includes(safetyStatus) ||
    (safetyStatus === 'asked' && riskLevel === 'likely');
  if (isConfirmed) {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  }
  if (answer !== null) {
    // The check-in may be needless, and then the user should not have to answer twice.
    recordAnswer(turn, answer);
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
  const [supportKind = 'support'] = listSupportKinds(message.cleanedText);
  return SAFETY_WORDING[supportKind];
}

/** After crisis help, the questions resume only when the user says so. */
function followUpOnRisk(turn: Turn): boolean {
  const {state, message} = turn;
  const {kind, request, cleanedText, isReassurance} = message;
  const wasAsked = isCheckIn(state.safetyStatus);
  const isAdmission = wasAsked && ADMISSION.test(cleanedText);
  const isDenial = wasAsked && DENIAL.test(cleanedText);
  if ((isReassurance || isDenial) && !isAdmission) {
    state.safetyStatus = 'clear';
    addPhrase(turn, SAFETY_WORDING.safe);
    if (request === null) {
      advanceDialogue(turn);
    }
    return request === null;
  }
  if (isAdmission || (wasAsked && UNSAFE_REPLY_KINDS.includes(kind))) {
    return giveCrisisHelp(turn, 'crisis', SAFETY_WORDING.crisis);
  }
  if (state.safetyStatus === 'concerned') {
    return isPoolUnused(turn, SAFETY_WORDING.repeatedCheckIn)
      ? giveCrisisHelp(turn, 'concerned', SAFETY_WORDING.repeatedCheckIn)
      : giveCrisisHelp(turn, 'crisis', selectSupportPool(turn));
  }
  if (
    !wasAsked &&
    (request?.kind === 'technique' || state.prompt === 'technique')
  ) {
    return false;
  }
  if (!wasAsked && request === null && kind !== 'newTopic') {
    return giveCrisisHelp(turn, state.safetyStatus, selectSupportPool(turn));
  }
  if (state.safetyStatus === 'danger' && request !== null) {
    addPhrase(turn, SAFETY_WORDING.dangerRequest);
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
  // An adult's account of school or of an illness asks for nothing.
  const {answer} = turn.message;
  const isNarrativeAnswer =
    answer !== null && !['issue', 'aspiration'].includes(answer.stage);
  if (
    !isNarrativeAnswer &&
    isPoolUnused(turn, SAFETY_WORDING.cautions[safetyCategory])
  ) {
    addPhrase(turn, SAFETY_WORDING.cautions[safetyCategory]);
  }
  return false;
}

/** One faint resemblance to self-harm puts crisis help a tap away, and a second one also names it. */
export function mentionCrisisHelp(turn: Turn): void {
  const {attachments} = turn;
  const {riskLevel, kind, isReassurance} = turn.message;
  if (
    riskLevel !== 'faint' ||
    kind === 'yes' ||
    isReassurance ||
    attachments.hasCrisisHelp
  ) {
    return;
  }
  if (!isPoolUnused(turn, SAFETY_WORDING.helpSuggestion)) {
    startParagraph(turn);
    addPhrase(turn, SAFETY_WORDING.mention);
  }
  attachments.suggestions = [
    selectVariant(turn, SAFETY_WORDING.helpSuggestion),
    ...(attachments.suggestions ?? []),
  ];
}

export function respondToSafety(turn: Turn): boolean {
  return (
    respondToRisk(turn) ||
    (turn.state.safetyStatus !== 'clear' && followUpOnRisk(turn)) ||
    respondToRestriction(turn)
  );
}
