import {MEDITATION_STYLES, sessionFormatSchema} from '@sotto/domain/scripts';
import type {SessionFormat} from '@sotto/domain/scripts';

import {generateScript} from '../../../functions/src/scriptGenerator/generateScript';
import type {
  GeneratedScript,
  ScriptRequest,
} from '../../../functions/src/scriptGenerator/generateScript';

export const TEXT = 'I go quiet at work and I want to speak up in meetings.';

export function createFormat(format: object): SessionFormat {
  return sessionFormatSchema.parse(format);
}

export const SUBLIMINAL = createFormat({modality: 'subliminal'});
export const TAPPING = createFormat({modality: 'eft'});
export const SLEEP_FORMATS = [
  createFormat({modality: 'meditation', style: 'sleep'}),
  createFormat({modality: 'hypnosis', ending: 'sleep'}),
];
export const GUIDED_FORMATS = [
  ...MEDITATION_STYLES.map(style =>
    createFormat({modality: 'meditation', style}),
  ),
  createFormat({modality: 'hypnosis', ending: 'wake'}),
  createFormat({modality: 'hypnosis', ending: 'sleep'}),
  TAPPING,
];
export const FORMATS = [SUBLIMINAL, ...GUIDED_FORMATS];

export function generateTestScript(
  overrides: Partial<ScriptRequest> = {},
): Promise<GeneratedScript> {
  return generateScript({
    text: TEXT,
    format: createFormat({modality: 'meditation'}),
    lengthMin: 10,
    seed: 'seed',
    ...overrides,
  });
}

export async function generateText(
  overrides: Partial<ScriptRequest>,
): Promise<string> {
  const {script} = await generateTestScript(overrides);
  return script.map(({line}) => line).join('\n');
}
