import {HOUR_MS} from '@sotto/domain/time';
import {type ReactElement, useEffect} from 'react';

import {Screen, ScreenHeader} from '../../../components/layout';
import {useDeviceServices} from '../../../hooks/useDeviceServices';
import type {ScreenProps} from '../../../navigation/routes';
import {createId} from '../../../services/createId';
import {Chat} from './Chat';
import {type OutgoingMessage, useMessageDelivery} from './useMessageDelivery';

const RESUME_WINDOW_MS = 6 * HOUR_MS;

/** Resumes a recent conversation, or one with an unsent message. */
function selectConversationId(
  lastMessage: OutgoingMessage | null,
  nowMs: number,
): string {
  const isResumable =
    lastMessage !== null &&
    (lastMessage.unsentText !== null ||
      nowMs - lastMessage.sentAtMs < RESUME_WINDOW_MS);
  return isResumable ? lastMessage.conversationId : createId();
}

export function Guide({route, navigation}: ScreenProps<'Guide'>): ReactElement {
  const {clock} = useDeviceServices();
  const delivery = useMessageDelivery();
  const {lastMessage, isLoaded} = delivery;
  const conversationId = route.params?.conversationId;

  useEffect(() => {
    if (conversationId === undefined && isLoaded) {
      navigation.setParams({
        conversationId: selectConversationId(lastMessage, clock.getNow()),
      });
    }
  }, [conversationId, isLoaded, lastMessage, navigation, clock]);

  return conversationId === undefined || !isLoaded ? (
    <Screen
      header={<ScreenHeader title="Guide" onBack={navigation.goBack} />}
    />
  ) : (
    <Chat
      key={conversationId}
      conversationId={conversationId}
      delivery={delivery}
    />
  );
}
