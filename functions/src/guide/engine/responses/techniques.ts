import {GUIDE_THEMES, PHRASES, TECHNIQUES} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {
  addPhrase,
  addText,
  isPoolUnused,
  type Pool,
  selectVariant,
  startParagraph,
} from '../phrasing';
import {removeRejectedWords} from '../reading/readSessionChoices';
import type {MessageKind} from '../reading/UserMessage';
import {listTopicThemes} from '../topic';
import type {Turn} from '../Turn';
import {setPrompt} from './prompts';

type Technique = (typeof TECHNIQUES)[number];

const URGENT_TECHNIQUE_ID = 'grounding';
const DONE_KINDS: MessageKind[] = ['yes', 'next', 'stepReport', 'detail'];
const STOPPING_KINDS: MessageKind[] = [
  'no',
  'skip',
  'pushback',
  'dismissal',
  'stepTrouble',
];
const CONFUSED_KINDS: MessageKind[] = ['question', 'confusion', 'unsure'];
/** These get the reply that they get outside a technique. */
const UNRELATED_KINDS: MessageKind[] = [
  'goodbye',
  'thanks',
  'later',
  'interruption',
  'newTopic',
  'focus',
  'venting',
];

function isNamed({keywords}: Technique, text: string): boolean {
  return compilePatterns(keywords).test(text);
}

/** One that the message names, else one that suits the theme, and none twice while others remain. */
function selectTechnique(turn: Turn): Technique {
  const {state, message} = turn;
  if (state.taughtTechniqueIds.length === TECHNIQUES.length) {
    state.taughtTechniqueIds = [];
  }
  const requestText = `${removeRejectedWords(message.cleanedText)} ${state.discussedModality ?? ''}`;
  const isRejected = (technique: Technique): boolean =>
    isNamed(technique, message.cleanedText) && !isNamed(technique, requestText);
  const candidates = TECHNIQUES.filter(
    technique =>
      !state.taughtTechniqueIds.includes(technique.id) &&
      !isRejected(technique),
  );
  const [themeId = 'stress'] = listTopicThemes(state.topic);
  const {techniqueIds} = GUIDE_THEMES[themeId];
  const isUrgent =
    message.kind === 'panicNow' || state.safetyStatus !== 'clear';
  const rotatedId = selectVariant(turn, techniqueIds);
  return (
    TECHNIQUES.find(({id}) => id === URGENT_TECHNIQUE_ID && isUrgent) ??
    candidates.find(technique => isNamed(technique, requestText)) ??
    candidates.find(({id}) => id === rotatedId) ??
    candidates.find(({id}) => techniqueIds.includes(id)) ??
    candidates.at(0) ??
    TECHNIQUES[0]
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
  if (kind === 'better') {
    return PHRASES.techniqueImprovement;
  }
  return ['unchanged', 'feeling', 'belief', 'skepticism'].includes(kind)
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
    request ||
    UNRELATED_KINDS.includes(kind)
  ) {
    return false;
  }
  const {stepIndex} = state.technique;
  if (STOPPING_KINDS.includes(kind)) {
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
  if (isPoolUnused(turn, PHRASES.techniqueFinished)) {
    addPhrase(turn, PHRASES.techniqueFinished);
  } else {
    addPhrase(turn, PHRASES.techniqueRest);
  }
  setPrompt(turn, 'techniqueResult');
  return true;
}
