import {
  GUIDE_THEMES,
  PHRASES,
  REMARK_WORDING,
  STAGE_WORDING,
} from '@sotto/content/guide';

import {addPhrase} from '../phrasing';
import type {ReplyKind} from '../reading/splitMessage';
import {isStage} from '../state';
import {closeStages, findPreviousTheme, hasIssue, resetTopic} from '../topic';
import type {Turn} from '../Turn';
import {
  advanceDialogue,
  askQuestion,
  concludeTopic,
  countQuestions,
} from './advanceDialogue';
import {askForChoice, closeProposal, setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {offerSession} from './respondToRequest';
import {startTechnique} from './techniques';

const MAX_MISS_COUNT = 3;

function stopAsking(turn: Turn): void {
  const {state} = turn;
  state.missCount = 0;
  addPhrase(turn, PHRASES.fewerQuestions);
  if (hasIssue(state.topic) && !state.topic.isConcluded) {
    concludeTopic(turn);
  } else {
    askForChoice(turn);
  }
}

function skipQuestion(turn: Turn): void {
  const {state} = turn;
  if (state.prompt === 'issue') {
    return askForChoice(turn);
  }
  if (isStage(state.prompt)) {
    closeStages(state.topic, state.prompt);
  }
  advanceDialogue(turn);
}

/** Asks once more in an easier form. The origin is not asked for twice, since that invites an invented memory. */
function simplifyQuestion(turn: Turn): void {
  const {prompt, topic} = turn.state;
  if (prompt === 'choice' || prompt === 'alternative') {
    startTechnique(turn);
  } else if (prompt === 'sessionTopic') {
    closeStages(topic, 'issue');
    offerSession(turn);
  } else if (
    isStage(prompt) &&
    !['origin', 'protection'].includes(prompt) &&
    topic.track === 'pattern' &&
    countQuestions(topic, prompt) <= 1
  ) {
    askQuestion(turn, prompt, STAGE_WORDING[prompt].easierQuestions);
  } else {
    skipQuestion(turn);
  }
}

function greetUser(turn: Turn): void {
  const themeId = findPreviousTheme(turn);
  if (turn.state.replyHashes.length > 0) {
    addPhrase(turn, PHRASES.laterGreeting);
  } else if (themeId === undefined) {
    addPhrase(turn, PHRASES.firstGreeting);
  } else {
    addPhrase(turn, PHRASES.returnGreeting, {
      subject: GUIDE_THEMES[themeId].subject,
    });
  }
  advanceDialogue(turn);
}

function askForNewIssue(turn: Turn): void {
  resetTopic(turn.state);
  advanceDialogue(turn);
}

function askForRestatement(turn: Turn): void {
  addPhrase(turn, PHRASES.restatementQuestion);
}

function offerPracticalHelp(turn: Turn): void {
  if (hasIssue(turn.state.topic)) {
    addPhrase(turn, PHRASES.practicalQuestion);
    setPrompt(turn, 'alternative');
  } else {
    advanceDialogue(turn);
  }
}

function startListening(turn: Turn): void {
  turn.state.topic.isConcluded = true;
  setPrompt(turn, 'listening');
}

function leaveOpen(turn: Turn): void {
  const {prompt, proposal} = turn.state;
  if (isStage(prompt) || proposal !== null) {
    advanceDialogue(turn);
  } else {
    addPhrase(turn, PHRASES.closing);
    setPrompt(turn, 'open');
  }
}

/** What follows the phrase of REMARK_WORDING, when the message holds nothing else. */
const FOLLOW_UPS: Record<ReplyKind, ((turn: Turn) => void) | null> = {
  greeting: greetUser,
  yes: turn =>
    isStage(turn.state.prompt) ? simplifyQuestion(turn) : leaveOpen(turn),
  no: turn =>
    isStage(turn.state.prompt) ? skipQuestion(turn) : leaveOpen(turn),
  unsure: simplifyQuestion,
  hesitation: simplifyQuestion,
  dismissal: simplifyQuestion,
  skip: skipQuestion,
  next: skipQuestion,
  alreadyTold: skipQuestion,
  hurry: stopAsking,
  thanks: leaveOpen,
  goodbye: null,
  newTopic: askForNewIssue,
  focus: askForNewIssue,
  correction: askForRestatement,
  notHeard: askForRestatement,
  pushback: offerPracticalHelp,
  venting: startListening,
  skepticism: advanceDialogue,
  discouragement: advanceDialogue,
  apology: advanceDialogue,
  insight: advanceDialogue,
  offTopic: advanceDialogue,
  unintelligible: advanceDialogue,
  resumption: advanceDialogue,
};

const MISS_KINDS: ReplyKind[] = ['no', 'unsure', 'dismissal', 'skip'];

export function acknowledgeRemark(turn: Turn, kind: ReplyKind): void {
  const wording: Partial<Record<ReplyKind, string[]>> = REMARK_WORDING;
  if (wording[kind] !== undefined) {
    addPhrase(turn, wording[kind]);
  }
}

/** A yes in words only shows the card again, because approval is the user's tap. */
function respondToDecision(turn: Turn): boolean {
  const {prompt} = turn.state;
  const {kinds} = turn.message;
  const decision = kinds.find(kind => kind !== 'thanks');
  if (prompt === 'offer' && (decision === 'no' || decision === 'skip')) {
    closeProposal(turn);
  } else if (
    prompt === 'offer' &&
    (decision === 'yes' || decision === 'next')
  ) {
    proposeSession(turn, PHRASES.repeatedOffer);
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
  if (isStage(state.prompt) && MISS_KINDS.includes(kind)) {
    state.missCount += 1;
  }
  if (state.missCount >= MAX_MISS_COUNT) {
    stopAsking(turn);
  } else {
    FOLLOW_UPS[kind]?.(turn);
  }
}
