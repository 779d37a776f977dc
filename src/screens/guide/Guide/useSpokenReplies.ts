import {speakReplyContract} from '@sotto/domain/guide';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {z} from 'zod';

import {
  type PreviewStatus,
  useAudioPreview,
} from '../../../hooks/playback/useAudioPreview';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../services/errors/getErrorMessage';
import {callFunction} from '../../../services/server/callFunction';

/** A cold function has to load a voice before it can synthesize. */
const SYNTHESIS_TIMEOUT_MS = 30_000;

const isMutedSchema = z.boolean();

export interface SpokenReplies {
  isMuted: boolean;
  toggleMute(): void;
  getStatus(messageId: string): PreviewStatus;
  speakReply(messageId: string): void;
  stopSpeaking(): void;
}

export function useSpokenReplies(conversationId: string): SpokenReplies {
  const scope = useAccountScope();
  const {showErrorToast} = useToast();
  const {getStatus, playPreview, stopPreview, errorMessage} = useAudioPreview();
  const {draft: isMuted, setDraft: setIsMuted} = useStoredDraft(
    'guideMuted',
    isMutedSchema,
    false,
  );
  const [reply, setReply] = useState<{
    messageId: string;
    audioPath?: string;
  } | null>(null);
  const awaitedIdRef = useRef<string | null>(null);

  const stopSpeaking = useCallback(() => {
    awaitedIdRef.current = null;
    setReply(null);
    stopPreview();
  }, [stopPreview]);

  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));
  useErrorToast(errorMessage);

  async function speakReply(messageId: string): Promise<void> {
    stopPreview();
    awaitedIdRef.current = messageId;
    setReply({messageId});
    try {
      const {audioPath} = await callFunction(
        scope,
        speakReplyContract,
        {conversationId, messageId},
        SYNTHESIS_TIMEOUT_MS,
      );
      if (awaitedIdRef.current === messageId) {
        setReply({messageId, audioPath});
        playPreview({audioPath});
      }
    } catch (error) {
      if (awaitedIdRef.current === messageId) {
        stopSpeaking();
        showErrorToast(getErrorMessage(error));
      }
    }
  }

  return {
    isMuted,
    toggleMute() {
      stopSpeaking();
      setIsMuted(!isMuted);
    },
    getStatus(messageId) {
      if (reply?.messageId !== messageId) {
        return 'idle';
      }
      return reply.audioPath
        ? getStatus({audioPath: reply.audioPath})
        : 'loading';
    },
    speakReply,
    stopSpeaking,
  };
}
