import {LESSONS, WEEKS} from '@sotto/content/program';
import {THEMES} from '@sotto/content/themes';
import type {Enrollment, ProgramTask} from '@sotto/domain/practice';
import {createRandom, shuffleItems} from '@sotto/domain/random';
import type {Verdict} from '@sotto/domain/safety';

import {spreadLists} from '../scriptGenerator/lists';
import {createSlotAffirmations} from '../scriptGenerator/personalization/fillFrames';
import {selectSlots} from '../scriptGenerator/personalization/selectSlots';
import {classifyThemes} from '../text/classifyThemes';
import {normalizeText} from '../text/normalizeText';

/** Before the closing mantra. */
const AFFIRM_DAY_LINE_COUNT = 4;

type ProgramText = Pick<Enrollment, 'themeId' | 'tasks' | 'weeklyActions'>;

interface TaskSources {
  affirmations: string[];
  mantras: string[];
  prompts: string[];
}

/** Each call of the result gives the next item, and starts again after the last. */
function createCycle(items: readonly string[]): () => string {
  let index = 0;
  return () => items[index++ % items.length];
}

function assignTasks(sources: TaskSources): ProgramTask[] {
  const takeAffirmation = createCycle(sources.affirmations);
  const takeMantra = createCycle(sources.mantras);
  const takePrompt = createCycle(sources.prompts);
  return LESSONS.map(({taskType, prompt}) => {
    switch (taskType) {
      case 'listen':
        return {affirmations: [takeAffirmation()], prompt: null};
      case 'reflect':
        return {
          affirmations: [takeAffirmation()],
          prompt: prompt ?? takePrompt(),
        };
      case 'affirm':
        return {
          affirmations: [
            ...Array.from({length: AFFIRM_DAY_LINE_COUNT}, takeAffirmation),
            `${takeMantra()}.`,
          ],
          prompt: null,
        };
    }
  });
}

/** The text of all 90 days that depends on `focus`. Its own words are used only for the verdict `allow`. */
export async function composeProgram(
  focus: string,
  verdict: Verdict,
): Promise<ProgramText> {
  const random = createRandom(normalizeText(focus));
  const [themeId] = await classifyThemes(focus);
  const theme = THEMES[themeId];
  const slots = verdict === 'allow' ? await selectSlots([focus], themeId) : [];
  const personalLines = createSlotAffirmations(slots, random).map(
    ({line}) => line,
  );
  return {
    themeId,
    tasks: assignTasks({
      affirmations: spreadLists(
        personalLines,
        shuffleItems(theme.affirmations, random),
      ),
      mantras: shuffleItems(theme.mantras, random),
      prompts: shuffleItems(theme.reflectionPrompts, random),
    }),
    weeklyActions: WEEKS.map(
      createCycle(shuffleItems(theme.practices, random)),
    ),
  };
}
