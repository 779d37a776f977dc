import {AppError} from '@sotto/domain/errors';
import {getPrivatePath, getStatePath} from '@sotto/domain/paths';
import type {Modality} from '@sotto/domain/scripts';
import {isVoiceAllowed} from '@sotto/domain/sessions';
import {voiceCloneSchema, voiceProfileSchema} from '@sotto/domain/voiceClone';
import {CLONE_VOICE_ID, type VoiceId} from '@sotto/domain/voices';
import type {Transaction} from 'firebase-admin/firestore';

import {readDocument} from '../platform/documents';
import type {VoiceSelection} from '../speech/SpeechSynthesizer';

export async function assertVoiceAllowed(
  transaction: Transaction,
  uid: string,
  voiceId: VoiceId,
  modality: Modality,
): Promise<void> {
  if (voiceId !== CLONE_VOICE_ID) {
    return;
  }
  const clone = await readDocument(
    getStatePath(uid, 'voiceClone'),
    voiceCloneSchema,
    transaction,
  );
  if (!isVoiceAllowed(voiceId, modality, clone?.cloneStatus === 'ready')) {
    throw new AppError(
      'voice-not-allowed',
      `A clone with cloneStatus=${clone?.cloneStatus} cannot voice modality=${modality}`,
    );
  }
}

export async function readVoiceSelection(
  uid: string,
  voiceId: VoiceId,
): Promise<VoiceSelection> {
  if (voiceId !== CLONE_VOICE_ID) {
    return {kind: 'stock', voiceId};
  }
  const profile = await readDocument(
    getPrivatePath(uid, 'voiceProfile'),
    voiceProfileSchema,
  );
  if (profile === null) {
    throw new AppError('voice-not-allowed', `uid=${uid} has no voice profile`);
  }
  return {kind: 'clone', serializedProfile: profile.serializedProfile};
}
