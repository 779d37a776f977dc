import {GUIDE_THEMES, PHRASES, REPLY_LEXICON} from '@sotto/content/guide';
import {getLengthLimits} from '@sotto/domain/scripts';

import {compilePatterns, splitWords} from '../../../text/words';
import {findPreviousTheme} from '../memory';
import {addPhrase, startParagraph} from '../phrasing';
import {readSessionChoices} from '../reading/readSessionChoices';
import {findShortReply} from '../reading/shortReplies';
import type {MessageKind} from '../reading/UserMessage';
import {isStage} from '../state';
import {hasIssue, resetTopic} from '../topic';
import type {Turn} from '../Turn';
import {advanceDialogue, askQuestion, repeatQuestion} from './advanceDialogue';
import {easeOff, offerPracticalHelp} from './easeOff';
import {giveAdvice} from './giveAdvice';
import {askForNextStep, leaveOpen, offerPause} from './pauses';
import {setPrompt} from './prompts';
import {offerSession} from './offerSession';
import {summarizeTopic} from './summarizeTopic';
import {closeTechnique, startTechnique} from './techniques';
import {
  declineQuestion,
  followAgreement,
  rephraseQuestion,
  simplifyQuestion,
  skipCauses,
  skipFeeling,
  skipQuestion,
  stopAsking,
} from './unansweredQuestions';

const MAX_BARE_CORRECTION_WORD_COUNT = 6;
const BARE_CORRECTION = compilePatterns(REPLY_LEXICON.bareCorrections);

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
  askQuestion(turn, 'issue', PHRASES.newIssueQuestion);
}

/** A correction of more than a few words has already said what is right. */
function followCorrection(turn: Turn): void {
  const {cleanedText} = turn.message;
  if (
    splitWords(cleanedText).length <= MAX_BARE_CORRECTION_WORD_COUNT ||
    BARE_CORRECTION.test(cleanedText)
  ) {
    addPhrase(turn, PHRASES.restatementQuestion);
  } else {
    addPhrase(turn, PHRASES.acceptedCorrection);
    advanceDialogue(turn);
  }
}

function summarizeOnRequest(turn: Turn): void {
  if (!summarizeTopic(turn)) {
    addPhrase(turn, PHRASES.emptySummary);
  }
  startParagraph(turn);
  repeatQuestion(turn);
}

/** An exercise fits into less time than any session does. */
function offerBriefHelp(turn: Turn): void {
  const {lengthMin = Infinity} = readSessionChoices(
    turn.message.cleanedText,
    null,
  );
  if (lengthMin < getLengthLimits('meditation').min) {
    addPhrase(turn, PHRASES.briefTechnique);
    return startTechnique(turn);
  }
  if (turn.state.proposal !== null) {
    return offerSession(turn);
  }
  turn.state.sessionChoices.modality ??= 'meditation';
  turn.state.sessionChoices.lengthMin ??= getLengthLimits('meditation').min;
  stopAsking(turn);
}

function startListening(turn: Turn): void {
  turn.state.topic.isConcluded = true;
  setPrompt(turn, 'listening');
}

/** What follows the phrase of REMARK_WORDING. For a kind that is missing here, nothing does. */
export const FOLLOW_UPS: Partial<Record<MessageKind, (turn: Turn) => void>> = {
  greeting: greetUser,
  yes: followAgreement,
  no: turn =>
    isStage(turn.state.prompt) ? declineQuestion(turn) : leaveOpen(turn),
  next: turn =>
    isStage(turn.state.prompt) ? skipQuestion(turn) : leaveOpen(turn),
  dismissal: offerPracticalHelp,
  unsure: simplifyQuestion,
  hesitation: simplifyQuestion,
  smallTalk: turn => easeOff(turn, PHRASES.smallTalkQuestion),
  sentByOther: turn => easeOff(turn, PHRASES.ownWishQuestion),
  minimizing: turn => easeOff(turn, PHRASES.smallTalkQuestion),
  praise: askForNextStep,
  complaint: askForNextStep,
  reconsideration: turn => offerSession(turn),
  skepticism: turn => easeOff(turn, PHRASES.doubterQuestion),
  discouragement: turn => easeOff(turn, PHRASES.doubterQuestion),
  realProblem: turn => easeOff(turn, PHRASES.strainQuestion),
  advice: giveAdvice,
  resolution: offerPause,
  thanks: offerPause,
  confirmation: leaveOpen,
  liking: leaveOpen,
  better: closeTechnique,
  unchanged: closeTechnique,
  stepReport: offerPause,
  stepTrouble: closeTechnique,
  joke: repeatQuestion,
  irony: repeatQuestion,
  misfire: repeatQuestion,
  apology: offerPause,
  offTopic: repeatQuestion,
  unintelligible: repeatQuestion,
  obviousAnswer: skipFeeling,
  // A bare "skip" is about one question, and reluctance in other words is about all of them.
  skip: turn =>
    findShortReply(turn.message.cleanedText) === null
      ? declineQuestion(turn)
      : skipQuestion(turn),
  alreadyTold: turn =>
    hasIssue(turn.state.topic)
      ? declineQuestion(turn)
      : offerPracticalHelp(turn),
  simpleCause: skipCauses,
  hurry: offerBriefHelp,
  newTopic: askForNewIssue,
  focus: turn => {
    resetTopic(turn.state);
    advanceDialogue(turn);
  },
  correction: followCorrection,
  notHeard: turn => addPhrase(turn, PHRASES.missedPointQuestion),
  summaryRequest: summarizeOnRequest,
  resumption: repeatQuestion,
  partialAgreement: leaveOpen,
  simplerWords: simplifyQuestion,
  sessionReport: turn => setPrompt(turn, 'open'),
  pushback: offerPracticalHelp,
  venting: startListening,
  confusion: rephraseQuestion,
  insight: advanceDialogue,
};
