import {
  capsuleBodySchema,
  capsuleTitleSchema,
  createDeliveryDateSchema,
} from '@sotto/domain/capsules';
import {z} from 'zod';

import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {useToday} from '../../../hooks/useToday';
import {useValidation} from '../../../hooks/useValidation';
import {createId} from '../../../services/createId';

const draftSchema = z.object({
  capsuleId: z.string(),
  title: z.string(),
  body: z.string(),
  /** Empty until a date is chosen. */
  deliverOn: z.string(),
});
type Draft = z.infer<typeof draftSchema>;
type DraftFields = Omit<Draft, 'capsuleId'>;

const EMPTY_DRAFT: Draft = {capsuleId: '', title: '', body: '', deliverOn: ''};

export interface CapsuleDraft {
  draft: Draft;
  isLoaded: boolean;
  errors: Record<keyof DraftFields, string | null>;
  updateDraft(changes: Partial<DraftFields>): void;
  validateDraft(): boolean;
  clearDraft(): void;
}

export function useCapsuleDraft(): CapsuleDraft {
  const {draft, isLoaded, setDraft, clearDraft} = useStoredDraft(
    'capsule',
    draftSchema,
    EMPTY_DRAFT,
  );
  const title = useValidation(capsuleTitleSchema, draft.title);
  const body = useValidation(capsuleBodySchema, draft.body);
  const deliverOn = useValidation(
    createDeliveryDateSchema(useToday()),
    draft.deliverOn,
  );
  return {
    draft,
    isLoaded,
    clearDraft,
    errors: {
      title: title.message,
      body: body.message,
      deliverOn: deliverOn.message,
    },
    // A call that timed out may have sealed the earlier text. With its id, the server would ignore this edit.
    updateDraft: changes =>
      setDraft({...draft, ...changes, capsuleId: createId()}),
    validateDraft: () =>
      [title, body, deliverOn]
        .map(field => field.validateValue())
        .every(Boolean),
  };
}
