import {
  ANSWERS,
  GUIDE_THEMES,
  LABELS,
  PHRASES,
  REPLY_LEXICON,
} from '@sotto/content/guide';
import {modalitySchema} from '@sotto/domain/scripts';

import {compilePatterns} from '../../../text/words';
import {addPhrase, startParagraph} from '../phrasing';
import {listModalities} from '../reading/readSessionChoices';
import {isStage} from '../state';
import {findNameableTheme, hasIssue} from '../topic';
import {findPreviousTheme} from '../memory';
import type {Turn} from '../Turn';
import {askQuestion, repeatQuestion} from './advanceDialogue';
import {setPrompt} from './prompts';
import {describeProposal} from './proposals';
import {recordMentionedTheme} from './recordAnswer';

/** With a proposal open, these ask about that session. */
const PROPOSAL_QUESTION_IDS = ['cost', 'length'];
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
  if (themeId !== null) {
    const modality = modalitySchema.parse(GUIDE_THEMES[themeId].modality);
    addPhrase(turn, PHRASES.recommendation, {
      modality: LABELS.modalities[modality],
    });
    state.discussedModality = modality;
  }
}

export function answerQuestion(turn: Turn, questionId: string): void {
  const {proposal} = turn.state;
  if (questionId === 'memory') {
    describeMemory(turn);
  } else if (questionId === 'comparison') {
    compareModalities(turn);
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

/** Interest in a modality leads to an invitation, and any other question back to the pending one. */
function resumeDialogue(turn: Turn): void {
  const {topic, prompt, proposal, discussedModality} = turn.state;
  startParagraph(turn);
  if (prompt === 'sessionTopic') {
    addPhrase(turn, PHRASES.pendingSessionTopicQuestion);
    setPrompt(turn, prompt);
  } else if (hasIssue(topic) && discussedModality && proposal === null) {
    addPhrase(turn, PHRASES.sessionInvitation);
    setPrompt(turn, 'invitation');
  } else if (!isStage(prompt) && prompt !== 'priority') {
    setPrompt(turn, prompt);
  } else if (!hasIssue(topic)) {
    askQuestion(turn, 'issue', PHRASES.issueInvitation);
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
  state.discussedModality =
    listModalities(message.cleanedText).at(0) ?? state.discussedModality;
  recordMentionedTheme(turn);
  answerQuestion(turn, message.questionId ?? 'other');
  resumeDialogue(turn);
  return true;
}
