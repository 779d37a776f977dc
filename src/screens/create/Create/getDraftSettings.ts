import type {DraftSettings} from '@sotto/domain/sessions';
import type {IntentionAnalysis} from '@sotto/domain/writing';

import type {FormValues} from './useCreateForm';

/** The user's choices, with the analysis filling in those that they left open. */
export function getDraftSettings(
  values: FormValues,
  {themes}: IntentionAnalysis,
  goal: string | undefined,
): DraftSettings {
  const {modality, intention, lengthMin, voiceId, musicId} = values;
  const theme =
    themes.find(({themeId}) => themeId === values.themeId) ?? themes[0];
  return {
    intention,
    goal,
    themeId: theme.themeId,
    format: {
      modality,
      style: modality === 'meditation' ? (values.style ?? theme.style) : null,
      ending: modality === 'hypnosis' ? values.ending : null,
    },
    lengthMin,
    voiceId,
    musicId,
  };
}
