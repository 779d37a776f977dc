import {DEFAULT_MUSIC_ID} from '@sotto/domain/music';
import {idSchema} from '@sotto/domain/schemas';
import {
  hypnosisEndingSchema,
  meditationStyleSchema,
  type Modality,
  modalitySchema,
} from '@sotto/domain/scripts';
import {isVoiceAllowed} from '@sotto/domain/sessions';
import {themeIdSchema} from '@sotto/domain/themes';
import {DEFAULT_VOICE_ID, voiceIdSchema} from '@sotto/domain/voices';
import {useState} from 'react';
import {z} from 'zod';

import {useCloneStatus} from '../../../hooks/create/useCloneStatus';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {findLengthOption} from '../../../services/create/lengthOptions';

const formValuesSchema = z.object({
  modality: modalitySchema,
  intention: z.string(),
  goal: z.string(),
  /** Null accepts the suggestion. */
  themeId: themeIdSchema.nullable(),
  /** Null accepts the suggestion. */
  style: meditationStyleSchema.nullable(),
  ending: hypnosisEndingSchema,
  lengthMin: z.number(),
  voiceId: voiceIdSchema,
  musicId: idSchema.nullable(),
});
export type FormValues = z.infer<typeof formValuesSchema>;

/** The values that belong to one session. The others carry over to the next as preferences. */
export const EMPTY_INTENTION_VALUES = {
  intention: '',
  goal: '',
  themeId: null,
  style: null,
  ending: 'wake',
} as const;

const DEFAULT_VALUES: FormValues = {
  ...EMPTY_INTENTION_VALUES,
  modality: 'meditation',
  lengthMin: 10,
  voiceId: DEFAULT_VOICE_ID,
  musicId: DEFAULT_MUSIC_ID,
};

export interface CreateForm {
  /** The length and the voice always suit the modality. */
  values: FormValues;
  isLoaded: boolean;
  updateValues(changes: Partial<FormValues>): void;
}

export function useCreateForm(initialModality?: Modality): CreateForm {
  const {draft, isLoaded, setDraft} = useStoredDraft(
    'create',
    formValuesSchema,
    DEFAULT_VALUES,
  );
  const [requestedModality, setRequestedModality] = useState(initialModality);
  const isCloneReady = useCloneStatus() === 'ready';
  const modality = requestedModality ?? draft.modality;

  return {
    values: {
      ...draft,
      modality,
      lengthMin: findLengthOption(draft.lengthMin, modality),
      voiceId: isVoiceAllowed(draft.voiceId, modality, isCloneReady)
        ? draft.voiceId
        : DEFAULT_VOICE_ID,
    },
    isLoaded,
    updateValues(changes) {
      setRequestedModality(undefined);
      setDraft({...draft, modality, ...changes});
    },
  };
}
