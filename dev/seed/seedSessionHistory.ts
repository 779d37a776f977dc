import {EXAMPLE_INTENTIONS} from '@sotto/content/exampleIntentions';
import {sessionFormatSchema} from '@sotto/domain/scripts';
import {DAY_MS} from '@sotto/domain/time';

import {generateScript} from '../../functions/src/scriptGenerator/generateScript';
import {getDevNow} from '../functions/createDevServices';
import {seedSession, type SessionSeed} from './seedSession';

/** Newest first. */
const HISTORY = [
  {
    status: 'ready',
    modality: 'meditation',
    style: 'visualization',
    lengthMin: 5,
  },
  {
    status: 'ready',
    modality: 'subliminal',
    lengthMin: 10,
    voiceId: 'maren',
    musicId: 'rain',
  },
  {
    status: 'ready',
    modality: 'eft',
    lengthMin: 5,
    voiceId: 'rowan',
    musicId: null,
  },
  {
    status: 'draft',
    modality: 'hypnosis',
    ending: 'wake',
    lengthMin: 15,
    voiceId: 'ellis',
  },
] as const satisfies SessionSeed[];

export async function seedSessionHistory(uid: string): Promise<void> {
  const nowMs = await getDevNow();
  for (const [index, seed] of HISTORY.entries()) {
    const [intention] = EXAMPLE_INTENTIONS[seed.modality];
    const {title, script, themes, isPersonalized} = await generateScript({
      text: intention,
      format: sessionFormatSchema.parse(seed),
      lengthMin: seed.lengthMin,
      seed: 'history',
    });
    await seedSession(uid, {
      ...seed,
      intention,
      title,
      script,
      isPersonalized,
      themeId: themes[0],
      createdAt: nowMs - (index + 1) * DAY_MS,
    });
  }
}
