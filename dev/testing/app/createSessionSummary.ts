import type {SessionSummary} from '../../../src/services/sessions/sessionSummary';

/** A ready 5-minute meditation. */
export function createSessionSummary(
  changes?: Partial<SessionSummary>,
): SessionSummary {
  return {
    id: 'session-1',
    title: 'A steady voice',
    modality: 'meditation',
    voiceId: 'wren',
    musicId: null,
    lengthMin: 5,
    status: 'ready',
    renderProgress: 1,
    audioPath: 'users/test-user/sessions/session-1/files/abc',
    durationSec: 300,
    creditCost: 1,
    ratingBefore: null,
    ratingAfter: null,
    createdAt: 0,
    ...changes,
  };
}
