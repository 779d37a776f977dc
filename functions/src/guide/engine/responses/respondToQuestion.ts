import {
  ANSWERS,
  GUIDE_THEMES,
  LABELS,
  PHRASES,
  REPLY_LEXICON,
} from '@sotto/content/guide';
import {modalitySchema} from '@sotto/domain/scripts';

import {compilePatterns} from '../../../text/words';
import {addPhrase, isPoolUnused, startParagraph} from '../phrasing';
import {
  listModalities,
  listRejectedModalities,
  removeRejectedWords,
} from '../reading/readSessionChoices';
import {isStage} from '../state';
import {findNameableTheme, hasIssue} from '../topic';
import {findPreviousTheme} from '../memory';
import type {Turn} from '../Turn';
import {askQuestion, repeatQuestion} from './advanceDialogue';
import {setPrompt} from './prompts';
import {describeProposal, proposeSession} from './proposals';
import {recordMentionedTheme} from './recordAnswer';

/** With a proposal open, these ask about that session. */
const PROPOSAL_QUESTION_IDS = ['cost', 'length'];
const DURATION_QUESTION_IDS = ['length', 'duration'];
/** A request or a remark that ends in one of these already gets what it asks for. */
const ACTION_QUESTION_IDS = [
  'advice',
  'recommendation',
  'capabilities',
  'length',
  'music',
  'pace',
  'helpsWith',
  'voices',
];
const GENERAL_COST = compilePatterns(REPLY_LEXICON.generalCost);

function describeMemory(turn: Turn): void {
  const themeId = findPreviousTheme(turn);
  if (themeId === undefined) {
    addPhrase(turn, PHRASES.noMemory);
  } else {
    addPhrase(turn, PHRASES.memory, {subject: GUIDE_THEMES[themeId].subject});
  }
}

function compareModalities(turn: Turn): void {
  const {state} = turn;
  const themeId = findNameableTheme(state.topic);
  addPhrase(turn, ANSWERS.comparison);
  const modality =
    themeId && modalitySchema.parse(GUIDE_THEMES[themeId].modality);
  if (modality !== null && !state.rejectedModalities.includes(modality)) {
    addPhrase(turn, PHRASES.recommendation, {
      modality: LABELS.modalities[modality],
    });
    state.discussedModality = modality;
  }
}

export function answerQuestion(turn: Turn, questionId: string): void {
  const {proposal, prompt} = turn.state;
  if (questionId === 'memory') {
    describeMemory(turn);
  } else if (questionId === 'recommendation' && proposal !== null) {
    proposeSession(turn, PHRASES.recommendedOffer);
  } else if (['comparison', 'recommendation'].includes(questionId)) {
    compareModalities(turn);
  } else if (
    prompt === 'technique' &&
    DURATION_QUESTION_IDS.includes(questionId)
  ) {
    addPhrase(turn, PHRASES.techniqueDuration);
  } else if (
    proposal !== null &&
    PROPOSAL_QUESTION_IDS.includes(questionId) &&
    !GENERAL_COST.test(turn.message.cleanedText)
  ) {
    describeProposal(turn, proposal, PHRASES.proposalDetails);
  } else {
    addPhrase(turn, ANSWERS[questionId]);
  }
}

/** Answers a question that came with a request or a remark. */
export function answerSideQuestion(turn: Turn): void {
  const {questionId} = turn.message;
  if (questionId !== null && !ACTION_QUESTION_IDS.includes(questionId)) {
    answerQuestion(turn, questionId);
  }
}

/** Interest in a modality leads to an invitation, and any other question back to the pending one. */
function resumeDialogue(turn: Turn): void {
  const {topic, prompt, proposal, discussedModality} = turn.state;
  startParagraph(turn);
  if (prompt === 'sessionTopic') {
    addPhrase(turn, PHRASES.pendingSessionTopicQuestion);
    setPrompt(turn, prompt);
  } else if (prompt === 'technique') {
    addPhrase(turn, PHRASES.techniqueResumption);
    setPrompt(turn, prompt);
  } else if (
    hasIssue(topic) &&
    (discussedModality || turn.message.questionId === 'helpsWith') &&
    proposal === null &&
    isPoolUnused(turn, PHRASES.sessionInvitation)
  ) {
    addPhrase(turn, PHRASES.sessionInvitation);
    setPrompt(turn, 'invitation');
  } else if (!isStage(prompt) && prompt !== 'priority') {
    setPrompt(turn, prompt);
  } else if (!hasIssue(topic)) {
    if (isPoolUnused(turn, PHRASES.issueInvitation)) {
      askQuestion(turn, 'issue', PHRASES.issueInvitation);
    }
  } else if (turn.state.history.lastKind === 'question') {
    // A user with one question after another is not ready for the guide's.
    addPhrase(turn, PHRASES.moreQuestions);
  } else {
    if (prompt !== 'issue') {
      addPhrase(turn, PHRASES.returnToTopic);
    }
    repeatQuestion(turn);
  }
}

export function respondToQuestion(turn: Turn): boolean {
  const {state, message} = turn;
  if (message.kind !== 'question') {
    return false;
  }
  const acceptedModality = listModalities(
    removeRejectedWords(message.cleanedText),
  ).at(0);
  state.discussedModality = acceptedModality ?? state.discussedModality;
  recordMentionedTheme(turn);
  // "Not tapping. What else is there" names a modality without asking about it.
  const rejectsSubject =
    acceptedModality === undefined &&
    listRejectedModalities(message.cleanedText).length > 0;
  answerQuestion(
    turn,
    rejectsSubject ? 'alternatives' : (message.questionId ?? 'other'),
  );
  resumeDialogue(turn);
  return true;
}
