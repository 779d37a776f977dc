import {
  GENERAL_THEME,
  GUIDE_THEMES,
  REPLY_LEXICON,
  TECHNIQUES,
} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {selectVariant} from '../phrasing';
import {removeRejectedWords} from '../reading/readSessionChoices';
import {findNameableTheme} from '../topic';
import type {Turn} from '../Turn';

export type Technique = (typeof TECHNIQUES)[number];

const URGENT_TECHNIQUE_ID = 'grounding';
const REPETITION = compilePatterns(REPLY_LEXICON.repetition);

function isNamed({keywords}: Technique, text: string): boolean {
  return compilePatterns(keywords).test(text);
}

/** One that the message names, else one that suits the theme, and none twice while others remain. */
export function selectTechnique(turn: Turn): Technique {
  const {state, message} = turn;
  if (state.taughtTechniqueIds.length === TECHNIQUES.length) {
    state.taughtTechniqueIds = [];
  }
  const acceptedText = removeRejectedWords(message.cleanedText);
  // "Let's try it" refers to the modality that the user last asked about.
  const requestText = TECHNIQUES.some(technique =>
    isNamed(technique, acceptedText),
  )
    ? acceptedText
    : `${acceptedText} ${state.discussedModality ?? ''}`;
  const isRejected = (technique: Technique): boolean =>
    isNamed(technique, message.cleanedText) && !isNamed(technique, requestText);
  const candidates = TECHNIQUES.filter(
    technique =>
      !state.taughtTechniqueIds.includes(technique.id) &&
      !isRejected(technique),
  );
  const themeId = findNameableTheme(state.topic);
  const {techniqueIds} =
    themeId === null ? GENERAL_THEME : GUIDE_THEMES[themeId];
  const isUrgent =
    message.kind === 'panicNow' || state.safetyStatus !== 'clear';
  const rotatedId = selectVariant(turn, techniqueIds);
  return (
    TECHNIQUES.find(({id}) => id === URGENT_TECHNIQUE_ID && isUrgent) ??
    TECHNIQUES.find(
      ({id}) => id === state.technique?.id && REPETITION.test(requestText),
    ) ??
    candidates.find(technique => isNamed(technique, requestText)) ??
    TECHNIQUES.find(
      technique =>
        isNamed(technique, requestText) && technique.id !== state.technique?.id,
    ) ??
    candidates.find(({id}) => id === rotatedId) ??
    candidates.find(({id}) => techniqueIds.includes(id)) ??
    candidates.at(0) ??
    TECHNIQUES[0]
  );
}
