import {
  GUIDE_THEMES,
  PHRASES,
  REPLY_LEXICON,
  REQUEST_LEXICON,
  TECHNIQUES,
} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {
  addPhrase,
  addText,
  isPoolUnused,
  selectVariant,
  startParagraph,
} from '../phrasing';
import {hasPersonalCue} from '../reading/readAnswer';
import {listTopicThemes} from '../topic';
import type {Turn} from '../Turn';
import {setPrompt} from './prompts';

type Technique = (typeof TECHNIQUES)[number];

const STOPPING_KINDS = ['no', 'skip', 'pushback', 'dismissal'];
const LEAVING_KINDS = ['goodbye', 'newTopic', 'focus', 'venting'];
const IMPROVEMENT = compilePatterns(REPLY_LEXICON.improvement);
const NO_IMPROVEMENT = compilePatterns(REPLY_LEXICON.noImprovement);
const PANIC = compilePatterns(REQUEST_LEXICON.panic);
const DISCOMFORT = compilePatterns(REPLY_LEXICON.discomfort);

/** One that the message names, else one that suits the theme, and none twice while others remain. */
function selectTechnique(turn: Turn): Technique {
  const {state, message} = turn;
  if (state.taughtTechniqueIds.length === TECHNIQUES.length) {
    state.taughtTechniqueIds = [];
  }
  const candidates = TECHNIQUES.filter(
    ({id}) => !state.taughtTechniqueIds.includes(id),
  );
  const [themeId = 'stress'] = listTopicThemes(state.topic);
  const {techniqueIds} = GUIDE_THEMES[themeId];
  const rotatedId = selectVariant(turn, techniqueIds);
  return (
    candidates.find(({keywords}) =>
      compilePatterns(keywords).test(message.cleanedText),
    ) ??
    candidates.find(({id}) => id === rotatedId) ??
    candidates.find(({id}) => techniqueIds.includes(id)) ??
    candidates[0]
  );
}

function teachStep(
  turn: Turn,
  {id, name, steps}: Technique,
  stepIndex: number,
): void {
  const isLastStep = stepIndex === steps.length - 1;
  addText(turn, steps[stepIndex]);
  startParagraph(turn);
  if (isLastStep) {
    addPhrase(turn, PHRASES.techniqueResultQuestion);
  } else if (stepIndex === 0) {
    addPhrase(turn, PHRASES.techniquePacing);
  }
  turn.state.technique = {id, stepIndex};
  turn.attachments.techniqueStep = {
    name,
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
  };
  setPrompt(turn, isLastStep ? 'techniqueResult' : 'technique');
}

export function startTechnique(turn: Turn): void {
  const technique = selectTechnique(turn);
  turn.state.taughtTechniqueIds.push(technique.id);
  if (PANIC.test(turn.message.cleanedText)) {
    addPhrase(turn, PHRASES.urgentTechnique);
    startParagraph(turn);
  }
  addPhrase(turn, PHRASES.techniqueStart, {name: technique.name});
  teachStep(turn, technique, 0);
}

function endTechnique(turn: Turn, pool: string[]): true {
  addPhrase(turn, pool);
  addPhrase(turn, PHRASES.afterTechnique);
  setPrompt(turn, 'open');
  return true;
}

export function respondToTechniqueStep(turn: Turn): boolean {
  const {state, message} = turn;
  const {kinds, request, question, answer, cleanedText} = message;
  const technique = TECHNIQUES.find(({id}) => id === state.technique?.id);
  if (
    state.prompt !== 'technique' ||
    !state.technique ||
    !technique ||
    request ||
    LEAVING_KINDS.includes(kinds[0])
  ) {
    return false;
  }
  if (STOPPING_KINDS.includes(kinds[0]) || DISCOMFORT.test(cleanedText)) {
    return endTechnique(turn, PHRASES.techniqueStopped);
  }
  if (kinds.includes('thanks') && IMPROVEMENT.test(cleanedText)) {
    return endTechnique(turn, PHRASES.techniqueHelped);
  }
  const isConfused = question !== null || kinds[0] === 'unsure';
  const isDistressed =
    answer !== null && hasPersonalCue(answer) && !IMPROVEMENT.test(cleanedText);
  const progressPool = isDistressed
    ? PHRASES.techniqueReassurance
    : PHRASES.techniqueProgress;
  addPhrase(turn, isConfused ? PHRASES.techniqueRepeat : progressPool);
  teachStep(turn, technique, state.technique.stepIndex + (isConfused ? 0 : 1));
  return true;
}

export function respondToTechniqueResult(turn: Turn): boolean {
  const {kinds, request, cleanedText} = turn.message;
  if (
    turn.state.prompt !== 'techniqueResult' ||
    request ||
    LEAVING_KINDS.includes(kinds[0])
  ) {
    return false;
  }
  if (NO_IMPROVEMENT.test(cleanedText) || kinds[0] === 'no') {
    return endTechnique(turn, PHRASES.techniqueFailed);
  }
  if (IMPROVEMENT.test(cleanedText)) {
    return endTechnique(turn, PHRASES.techniqueHelped);
  }
  if (
    ['yes', 'next'].includes(kinds[0]) &&
    isPoolUnused(turn, PHRASES.techniqueFinished)
  ) {
    // The prompt stays, because the user has not yet said how it went.
    addPhrase(turn, PHRASES.techniqueFinished);
    setPrompt(turn, 'techniqueResult');
    return true;
  }
  return false;
}
