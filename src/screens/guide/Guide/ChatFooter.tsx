import type {ReactElement} from 'react';

import {Chip, ChipRow, Notice} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {ROUTES} from '../../../navigation/routes';
import {Composer} from './Composer';
import type {ChatState} from './useChat';

const OPENING_SUGGESTIONS = [
  'I feel stressed',
  'I can’t sleep',
  'I doubt myself',
  'Teach me a technique',
];

export function ChatFooter({chat}: {chat: ChatState}): ReactElement {
  const navigation = useAppNavigation();
  const {hasAccess} = useMembership();
  const {messages, outbox, speech, text} = chat;
  const canSend = useIsOnline() && !outbox.isSending;
  const lastMessage = messages.data?.[0];
  // An offer's suggestions adjust its proposal, which approval has closed.
  const replySuggestions =
    lastMessage?.proposalStatus === 'approved'
      ? undefined
      : lastMessage?.suggestions;
  const suggestions =
    messages.data?.length === 0 ? OPENING_SUGGESTIONS : replySuggestions;

  if (!hasAccess) {
    return (
      <Notice
        icon="lock"
        message="Talking with the guide is part of the membership."
        action={{
          label: 'See membership',
          onPress: () => navigation.navigate(ROUTES.PAYWALL),
        }}
      />
    );
  }
  return (
    <>
      {suggestions && text === '' && outbox.failureMessage === null && (
        <ChipRow key={suggestions.join()} isScrollable>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isDisabled={!canSend}
              onPress={() => chat.sendSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <Composer
        text={text}
        canSend={canSend}
        onChangeText={chat.setText}
        onSend={chat.sendText}
        onDictationStart={speech.stopSpeaking}
        onTranscript={chat.addTranscript}
      />
    </>
  );
}
