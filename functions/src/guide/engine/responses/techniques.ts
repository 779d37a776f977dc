import {PHRASES, REPLY_LEXICON, TECHNIQUES} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {
  addPhrase,
  addText,
  isPoolUnused,
  type Pool,
  startParagraph,
} from '../phrasing';
import type {MessageKind} from '../reading/UserMessage';
import type {Turn} from '../Turn';
import {setPrompt} from './prompts';
import {selectTechnique, type Technique} from './selectTechnique';

/** A number from 0 to 10, as opposed to a count of breaths. */
const RATING = compilePatterns(REPLY_LEXICON.ratings);
const DONE_KINDS: MessageKind[] = ['yes', 'next', 'stepReport'];
const STOPPING_KINDS: MessageKind[] = ['no', 'skip', 'pushback', 'dismissal'];
const CONFUSED_KINDS: MessageKind[] = ['confusion', 'unsure'];
/** These tell how the user is, and neither finish a step nor end the exercise. */
const REPORTING_KINDS: MessageKind[] = [
  'unchanged',
  'feeling',
  'belief',
  'detail',
  'discouragement',
  'simpleCause',
  'minimizing',
  'advice',
  'panicNow',
];
/** Any other kind of message gets the reply that it gets outside a technique. */
const STEP_KINDS: MessageKind[] = [
  ...DONE_KINDS,
  ...STOPPING_KINDS,
  ...CONFUSED_KINDS,
  'better',
  ...REPORTING_KINDS,
  'stepTrouble',
  'smallTalk',
  'hesitation',
  'confirmation',
  'liking',
  'unclear',
];
const DISTRESS = compilePatterns(REPLY_LEXICON.distress);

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
  if (turn.message.kind === 'panicNow') {
    addPhrase(turn, PHRASES.urgentTechnique);
    startParagraph(turn);
  }
  addPhrase(turn, PHRASES.techniqueStart, {name: technique.name});
  teachStep(turn, technique, 0);
}

export function closeTechnique(turn: Turn): void {
  addPhrase(turn, PHRASES.afterTechnique);
  setPrompt(turn, 'open');
}

function selectProgressPool(kind: MessageKind): Pool {
  if (kind === 'stepTrouble') {
    return PHRASES.techniqueAdaptation;
  }
  if (kind === 'better') {
    return PHRASES.techniqueImprovement;
  }
  return REPORTING_KINDS.includes(kind)
    ? PHRASES.techniqueReassurance
    : PHRASES.techniqueProgress;
}

export function respondToTechniqueStep(turn: Turn): boolean {
  const {state, message} = turn;
  const {kind, request} = message;
  const technique = TECHNIQUES.find(({id}) => id === state.technique?.id);
  if (
    state.prompt !== 'technique' ||
    !state.technique ||
    !technique ||
    (request && kind !== 'panicNow') ||
    !STEP_KINDS.includes(kind)
  ) {
    return false;
  }
  const {stepIndex} = state.technique;
  if (STOPPING_KINDS.includes(kind) || DISTRESS.test(message.cleanedText)) {
    addPhrase(turn, PHRASES.techniqueStopped);
    closeTechnique(turn);
  } else if (CONFUSED_KINDS.includes(kind)) {
    addPhrase(turn, PHRASES.techniqueRepeat);
    teachStep(turn, technique, stepIndex);
  } else {
    addPhrase(turn, selectProgressPool(kind));
    teachStep(turn, technique, stepIndex + 1);
  }
  return true;
}

/** Asks once more how it went, when the user only reports having done the last step. */
export function respondToTechniqueResult(turn: Turn): boolean {
  if (
    turn.state.prompt !== 'techniqueResult' ||
    !DONE_KINDS.includes(turn.message.kind)
  ) {
    return false;
  }
  if (RATING.test(turn.message.cleanedText)) {
    addPhrase(turn, PHRASES.techniqueRating);
    closeTechnique(turn);
    return true;
  }
  if (isPoolUnused(turn, PHRASES.techniqueFinished)) {
    addPhrase(turn, PHRASES.techniqueFinished);
  } else {
    addPhrase(turn, PHRASES.techniqueRest);
  }
  setPrompt(turn, 'techniqueResult');
  return true;
}
