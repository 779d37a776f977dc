import type {SafetyResult} from '@sotto/domain/safety';

import {screenText} from '../safety/screenText';
import {createLoader} from '../text/createLoader';

const loadComposer = createLoader(() => import('./composeAffirmations'));

/** Five starter affirmations for `focus`: none for `refuse`, authored ones for `confirm`. */
export async function draftAffirmations(
  focus: string,
  seed: string,
): Promise<SafetyResult & {affirmations: string[]}> {
  const safety = await screenText(focus);
  if (safety.verdict === 'refuse') {
    return {...safety, affirmations: []};
  }
  const {composeAffirmations} = await loadComposer();
  return {
    ...safety,
    affirmations: await composeAffirmations(focus, seed, safety),
  };
}
