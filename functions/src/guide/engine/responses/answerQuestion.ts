import {
  GUIDE_THEMES,
  PHRASES,
  QUESTIONS,
  STAGE_WORDING,
} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase, startParagraph} from '../phrasing';
import {listModalities} from '../reading/readSessionChoices';
import {CLARIFICATION} from '../reading/splitMessage';
import {isStage, isTracing} from '../state';
import {findPreviousTheme, hasIssue} from '../topic';
import type {Turn} from '../Turn';
import {repeatQuestion} from './advanceDialogue';
import {setPrompt} from './prompts';
import {describeProposal} from './proposals';

const MEMORY_QUESTION = compilePatterns(QUESTIONS.memory);
const PROPOSAL_QUESTION = compilePatterns(QUESTIONS.proposal);
/** "What is that?" after a proposal asks about its modality. */
const REFERENCE = compilePatterns(QUESTIONS.reference);
const TOPICS = QUESTIONS.topics.map(({patterns, answers}) => ({
  pattern: compilePatterns(patterns),
  answers,
}));

function describeMemory(turn: Turn): void {
  const themeId = findPreviousTheme(turn);
  if (themeId === undefined) {
    addPhrase(turn, PHRASES.noMemory);
  } else {
    addPhrase(turn, PHRASES.memory, {subject: GUIDE_THEMES[themeId].subject});
  }
}

export function explainPrompt(turn: Turn): void {
  const {prompt} = turn.state;
  if (isStage(prompt)) {
    addPhrase(turn, STAGE_WORDING[prompt].explanations);
  } else if (prompt === 'story') {
    addPhrase(turn, PHRASES.storyExplanation);
  } else {
    addPhrase(turn, PHRASES.choiceExplanation);
  }
}

/** Returns false, and adds nothing, when the guide has no answer to `question`. */
export function answerQuestion(turn: Turn, question: string): boolean {
  const {state} = turn;
  const subject =
    state.proposal && REFERENCE.test(question)
      ? state.proposal.modality
      : question;
  const topic = TOPICS.find(({pattern}) => pattern.test(subject));
  state.discussedModality =
    listModalities(question).at(0) ?? state.discussedModality;
  if (CLARIFICATION.test(question)) {
    explainPrompt(turn);
  } else if (state.proposal !== null && PROPOSAL_QUESTION.test(question)) {
    describeProposal(turn, state.proposal, PHRASES.proposalDetails);
  } else if (MEMORY_QUESTION.test(question)) {
    describeMemory(turn);
  } else if (topic !== undefined) {
    addPhrase(turn, topic.answers);
  } else {
    return false;
  }
  return true;
}

/** Interest in a modality leads to an invitation, and any other question back to the pending one. */
export function resumeAfterQuestion(turn: Turn): void {
  const {topic, prompt, proposal, discussedModality} = turn.state;
  startParagraph(turn);
  if (hasIssue(topic) && discussedModality !== null && proposal === null) {
    addPhrase(turn, PHRASES.sessionInvitation);
    return setPrompt(turn, 'invitation');
  }
  if (
    hasIssue(topic) &&
    isTracing(prompt) &&
    !CLARIFICATION.test(turn.message.cleanedText)
  ) {
    addPhrase(turn, PHRASES.returnToTopic);
  }
  repeatQuestion(turn);
}
