import {type ReactElement, useState} from 'react';

import {DeleteConversationSheet} from '../../../components/features/guide/DeleteConversationSheet';
import {CreditBadge} from '../../../components/features/membership/CreditBadge';
import {ScreenHeader} from '../../../components/layout';
import {ActionSheet, type SheetAction} from '../../../components/modals';
import {IconButton} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {createId} from '../../../services/createId';
import type {SpokenReplies} from './useSpokenReplies';

interface ChatHeaderProps {
  conversationId: string;
  hasMessages: boolean;
  speech: SpokenReplies;
}

export function ChatHeader({
  conversationId,
  hasMessages,
  speech,
}: ChatHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const [sheetName, setSheetName] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const actions: SheetAction[] = [
    {
      label: 'New conversation',
      icon: 'square-pen',
      isDisabled: !hasMessages,
      onPress: () =>
        navigation.navigate(ROUTES.GUIDE, {conversationId: createId()}),
    },
    {
      label: 'Past conversations',
      icon: 'history',
      onPress: () => navigation.navigate(ROUTES.GUIDE_HISTORY),
    },
    {
      label: speech.isMuted ? 'Unmute spoken replies' : 'Mute spoken replies',
      description: speech.isMuted
        ? 'Replies are text only'
        : 'The guide answers aloud when you speak',
      icon: speech.isMuted ? 'volume-2' : 'volume-x',
      onPress: speech.toggleMute,
    },
    {
      label: 'Crisis help',
      icon: 'life-buoy',
      onPress: () => navigation.navigate(ROUTES.CRISIS_HELP),
    },
    {
      label: 'Delete conversation',
      icon: 'trash',
      isDestructive: true,
      isDisabled: !hasMessages,
      onPress: () => setSheetName('delete'),
    },
  ];

  return (
    <>
      <ScreenHeader
        title="Guide"
        onBack={navigation.goBack}
        trailing={
          <>
            <CreditBadge isCompact />
            <IconButton
              icon="ellipsis"
              accessibilityLabel="Guide menu"
              onPress={() => setSheetName('menu')}
            />
          </>
        }
      />
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title="Guide"
        actions={actions}
        onClose={closeSheet}
      />
      <DeleteConversationSheet
        conversationId={sheetName === 'delete' ? conversationId : null}
        onClose={closeSheet}
      />
    </>
  );
}
