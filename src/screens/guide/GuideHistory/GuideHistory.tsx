import {FlashList} from '@shopify/flash-list';
import {conversationSchema} from '@sotto/domain/guide';
import {getUserPath} from '@sotto/domain/paths';
import {collection, orderBy, query} from 'firebase/firestore';
import {type ReactElement, useMemo, useState} from 'react';

import {DeleteConversationSheet} from '../../../components/features/guide/DeleteConversationSheet';
import {Screen, ScreenHeader} from '../../../components/layout';
import {
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
} from '../../../components/ui';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {ROUTES, type ScreenProps} from '../../../navigation/routes';
import {createId} from '../../../services/createId';
import {ConversationRow} from './ConversationRow';

export function GuideHistory({
  navigation,
}: ScreenProps<'GuideHistory'>): ReactElement {
  const {firebase, uid} = useAccountScope();
  const isOnline = useIsOnline();
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const conversationsQuery = useMemo(
    () =>
      query(
        collection(firebase.firestore, getUserPath(uid, 'conversations')),
        orderBy('updatedAt', 'desc'),
      ),
    [firebase, uid],
  );
  const {data, errorMessage, retry, loadNextPage} = usePagedQuery(
    conversationsQuery,
    conversationSchema,
  );

  function openConversation(conversationId: string): void {
    navigation.popTo(ROUTES.GUIDE, {conversationId});
  }

  function renderContent(): ReactElement {
    if (errorMessage) {
      return <ErrorState message={errorMessage} onRetry={retry} />;
    }
    if (data === undefined) {
      return isOnline ? (
        <LoadingState shape="list" onRetry={retry} />
      ) : (
        <EmptyState
          icon="wifi-off"
          message="Your conversations will load when you’re back online."
        />
      );
    }
    if (data.length === 0) {
      return (
        <EmptyState
          artwork={{
            modality: 'hypnosis',
            seed: 'conversations',
            scene: 'pines',
          }}
          icon="message-circle"
          message="Your conversations with the guide will be kept here."
          action={{
            label: 'Start a conversation',
            onPress: () => openConversation(createId()),
          }}
        />
      );
    }
    return (
      <FlashList
        data={data}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <ConversationRow
            conversation={item}
            onOpen={() => openConversation(item.id)}
            onDelete={() => setDeletingId(item.id)}
          />
        )}
        onEndReached={loadNextPage}
        showsVerticalScrollIndicator={false}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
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
      {renderContent()}
      <DeleteConversationSheet
        conversationId={deletingId}
        onClose={() => setDeletingId(null)}
      />
    </Screen>
  );
}
