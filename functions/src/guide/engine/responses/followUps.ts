import {GUIDE_THEMES, PHRASES, STAGE_WORDING} from '@sotto/content/guide';

import {addPhrase, type Pool} from '../phrasing';
import type {MessageKind} from '../reading/UserMessage';
import {isStage} from '../state';
import {closeStages, hasIssue, resetTopic} from '../topic';
import {findPreviousTheme} from '../memory';
import type {Turn} from '../Turn';
import {
  advanceDialogue,
  askQuestion,
  concludeTopic,
  repeatQuestion,
} from './advanceDialogue';
import {giveAdvice} from './giveAdvice';
import {askForChoice, setPrompt} from './prompts';
import {countQuestions} from './questions';
import {offerSession} from './respondToRequest';
import {closeTechnique} from './techniques';

export function stopAsking(turn: Turn): void {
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
  if (prompt === 'choice') {
    addPhrase(turn, PHRASES.undecidedQuestion);
    setPrompt(turn, 'alternative');
  } else if (prompt === 'sessionTopic') {
    closeStages(topic, 'issue');
    offerSession(turn);
  } else if (
    isStage(prompt) &&
    STAGE_WORDING[prompt].easierQuestions.length > 0 &&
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

function rephraseQuestion(turn: Turn): void {
  const {prompt} = turn.state;
  addPhrase(
    turn,
    isStage(prompt)
      ? STAGE_WORDING[prompt].explanations
      : PHRASES.choiceExplanation,
  );
  repeatQuestion(turn);
}

function inviteIssue(turn: Turn, pool: Pool): void {
  if (hasIssue(turn.state.topic)) {
    leaveOpen(turn);
  } else {
    askQuestion(turn, 'issue', pool);
  }
}

function skipCauses(turn: Turn): void {
  closeStages(turn.state.topic, 'belief', 'origin', 'protection');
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
  const {topic, proposal} = turn.state;
  if (hasIssue(topic) && proposal === null) {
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

/** Thanks in mid-conversation may be a way of leaving, so the pending question is not pressed. */
function offerPause(turn: Turn): void {
  if (isStage(turn.state.prompt)) {
    addPhrase(turn, PHRASES.pause);
  } else {
    leaveOpen(turn);
  }
}

/** What follows the phrase of REMARK_WORDING. For a kind that is missing here, nothing does. */
export const FOLLOW_UPS: Partial<Record<MessageKind, (turn: Turn) => void>> = {
  greeting: greetUser,
  yes: turn =>
    isStage(turn.state.prompt) ? simplifyQuestion(turn) : leaveOpen(turn),
  no: turn =>
    isStage(turn.state.prompt) ? skipQuestion(turn) : leaveOpen(turn),
  next: turn =>
    isStage(turn.state.prompt) ? skipQuestion(turn) : leaveOpen(turn),
  dismissal: turn =>
    isStage(turn.state.prompt) ? offerPracticalHelp(turn) : leaveOpen(turn),
  unsure: simplifyQuestion,
  hesitation: simplifyQuestion,
  smallTalk: turn => inviteIssue(turn, PHRASES.smallTalkQuestion),
  sentByOther: turn => inviteIssue(turn, PHRASES.ownWishQuestion),
  minimizing: turn => inviteIssue(turn, PHRASES.smallTalkQuestion),
  praise: turn => inviteIssue(turn, PHRASES.feedbackQuestion),
  complaint: turn => inviteIssue(turn, PHRASES.feedbackQuestion),
  skepticism: turn => inviteIssue(turn, PHRASES.doubterQuestion),
  discouragement: turn => inviteIssue(turn, PHRASES.doubterQuestion),
  realProblem: turn => inviteIssue(turn, PHRASES.strainQuestion),
  advice: giveAdvice,
  resolution: offerPause,
  thanks: offerPause,
  confirmation: leaveOpen,
  liking: leaveOpen,
  better: closeTechnique,
  unchanged: closeTechnique,
  stepReport: leaveOpen,
  stepTrouble: closeTechnique,
  unclear: leaveOpen,
  joke: repeatQuestion,
  irony: repeatQuestion,
  misfire: repeatQuestion,
  apology: repeatQuestion,
  offTopic: repeatQuestion,
  unintelligible: repeatQuestion,
  obviousAnswer: skipQuestion,
  skip: skipQuestion,
  alreadyTold: skipQuestion,
  simpleCause: skipCauses,
  hurry: stopAsking,
  newTopic: askForNewIssue,
  focus: askForNewIssue,
  correction: askForRestatement,
  notHeard: askForRestatement,
  pushback: offerPracticalHelp,
  venting: startListening,
  confusion: rephraseQuestion,
  insight: advanceDialogue,
};
