import {
  GUIDE_THEMES,
  PHRASES,
  QUESTIONS,
  STAGE_WORDING,
} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase} from '../phrasing';
import {CLARIFICATION} from '../reading/splitMessage';
import {isStage} from '../state';
import {findPreviousTheme} from '../topic';
import type {Turn} from '../Turn';

const MEMORY_QUESTION = compilePatterns(QUESTIONS.memory);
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
  addPhrase(
    turn,
    isStage(prompt)
      ? STAGE_WORDING[prompt].explanations
      : PHRASES.choiceExplanation,
  );
}

/** Returns false, and adds nothing, when the guide has no answer to `question`. */
export function answerQuestion(turn: Turn, question: string): boolean {
  const topic = TOPICS.find(({pattern}) => pattern.test(question));
  if (CLARIFICATION.test(question)) {
    explainPrompt(turn);
  } else if (MEMORY_QUESTION.test(question)) {
    describeMemory(turn);
  } else if (topic !== undefined) {
    addPhrase(turn, topic.answers);
  } else {
    return false;
  }
  return true;
}
