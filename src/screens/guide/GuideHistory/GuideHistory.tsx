import {conversationSchema} from '@sotto/domain/guide';
import {getUserPath} from '@sotto/domain/paths';
import {orderBy} from 'firebase/firestore';
import {type ReactElement, useState} from 'react';

import {PendingState} from '../../../components/features/app/PendingState';
import {DeleteConversationSheet} from '../../../components/features/guide/DeleteConversationSheet';
import {Screen, ScreenHeader, ScreenList} from '../../../components/layout';
import {
  Skeleton,
  EmptyState,
  ErrorNotice,
  IconButton,
} from '../../../components/ui';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useCollectionQuery} from '../../../hooks/useCollectionQuery';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {ROUTES, type ScreenProps} from '../../../navigation/routes';
import {createId} from '../../../services/createId';
import {ConversationRow} from './ConversationRow';

const NEWEST_FIRST = [orderBy('updatedAt', 'desc')];

export function GuideHistory({
  navigation,
}: ScreenProps<'GuideHistory'>): ReactElement {
  const {uid} = useAccountScope();
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const conversationsQuery = useCollectionQuery(
    getUserPath(uid, 'conversations'),
    NEWEST_FIRST,
  );
  const conversations = usePagedQuery(conversationsQuery, conversationSchema);

  function openConversation(conversationId: string): void {
    navigation.popTo(ROUTES.GUIDE, {conversationId});
  }

  const placeholder = conversations.data ? (
    <EmptyState
      artwork={{modality: 'hypnosis', seed: 'conversations', scene: 'pines'}}
      icon="message-circle"
      title="Nothing said yet"
      message="Your conversations with the guide will be kept here."
      action={{
        label: 'Start a conversation',
        onPress: () => openConversation(createId()),
      }}
    />
  ) : (
    <PendingState
      resource={conversations}
      offlineMessage="Your conversations will load when you’re back online.">
      <Skeleton shape="smallCard" />
    </PendingState>
  );

  return (
    <Screen
      isScrollable={false}
      hasGutter={false}
      header={
        <ScreenHeader
          title="Conversations"
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="square-pen"
              accessibilityLabel="New conversation"
              onPress={() => openConversation(createId())}
            />
          }
        />
      }>
      <ScreenList
        data={conversations.data}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <ConversationRow
            conversation={item}
            onOpen={() => openConversation(item.id)}
            onDelete={() => setDeletingId(item.id)}
          />
        )}
        onEndReached={conversations.loadNextPage}
        ListFooterComponent={
          <ErrorNotice
            message={conversations.errorMessage}
            onRetry={conversations.retry}
          />
        }
        placeholder={placeholder}
      />
      <DeleteConversationSheet
        conversationId={deletingId}
        onClose={() => setDeletingId(null)}
      />
    </Screen>
  );
}
