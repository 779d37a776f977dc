import {MODALITY_LABELS} from '@sotto/domain/scripts';
import type {Session} from '@sotto/domain/sessions';
import {VOICE_NAMES} from '@sotto/domain/voices';

import {formatCount} from '../format/formatCount';

/** "Meditation · 20 min · Wren". */
export function formatSessionSettings(session: Session): string {
  return [
    MODALITY_LABELS[session.modality],
    `${session.lengthMin} min`,
    VOICE_NAMES[session.voiceId],
  ].join(' · ');
}

/** "4 credits", or "included" for a program session. */
export function formatCreditCost(creditCost: number): string {
  return creditCost === 0 ? 'included' : formatCount(creditCost, 'credit');
}
