import {
  GENERAL_THEME,
  GUIDE_THEMES,
  LABELS,
  PHRASES,
} from '@sotto/content/guide';

import {isPositiveText} from '../../../text/isPositiveText';
import {splitWords} from '../../../text/words';
import {addPhrase, fillTemplate, preferPool, selectVariant} from '../phrasing';
import type {Topic} from '../state';
import {findNameableTheme, hasDeicticPronoun} from '../topic';
import type {Turn} from '../Turn';
import {setPrompt} from './prompts';

const MAX_GOAL_WORD_COUNT = 10;

function createGoalMantra({goal}: Topic): string | null {
  return goal !== null &&
    splitWords(goal).length <= MAX_GOAL_WORD_COUNT &&
    isPositiveText(goal) &&
    !hasDeicticPronoun(goal)
    ? fillTemplate(LABELS.goalMantra, {goal})
    : null;
}

function selectMantra(turn: Turn): string {
  const {topic, prompt} = turn.state;
  const {subject, themeScores = []} = turn.message.request?.topic ?? {};
  const themeId = subject ? themeScores[0].themeId : findNameableTheme(topic);
  const {mantras, shortMantras} =
    themeId === null ? GENERAL_THEME : GUIDE_THEMES[themeId];
  // Someone who turns a mantra down usually wants a plainer one.
  if (prompt === 'mantra') {
    return selectVariant(turn, preferPool(turn, shortMantras, mantras));
  }
  return createGoalMantra(topic) ?? selectVariant(turn, mantras);
}

export function offerMantra(turn: Turn): void {
  const mantra = selectMantra(turn);
  addPhrase(turn, PHRASES.mantra, {mantra: mantra.replace(/\.$/, '')});
  turn.attachments.mantra = mantra;
  setPrompt(turn, 'mantra');
}
