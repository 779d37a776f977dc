import {CIRCUMSTANCES, THEMES} from '@sotto/content/themes';
import type {ScriptText} from '@sotto/content/themes';
import type {ThemeId} from '@sotto/domain/themes';

import type {Slot} from '../../text/extractSlots';
import type {Intention} from '../readIntention';

/** Their text still suits someone whose worry is for another person. */
const CONCERN_THEMES: ThemeId[] = ['anxiety', 'stress', 'sleep', 'money'];

/** The authored text for a script: the main source, and a second one to blend in if there is one. */
export function chooseScriptTexts(
  {usedThemes, isThemeCorrected}: Intention,
  slots: readonly Slot[],
): ScriptText[] {
  const types = isThemeCorrected ? [] : slots.map(({type}) => type);
  if (types.includes('decision')) {
    return [CIRCUMSTANCES.decision, THEMES.purpose];
  }
  if (types.includes('lovedOne') && !CONCERN_THEMES.includes(usedThemes[0])) {
    return [CIRCUMSTANCES.concern, THEMES.stress];
  }
  return usedThemes.map(themeId => THEMES[themeId]);
}
