import type {Conversation} from '@sotto/domain/guide';
import {MODALITIES} from '@sotto/domain/scripts';
import {THEME_IDS, THEME_LABELS} from '@sotto/domain/themes';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton, MediaRow} from '../../../components/ui';
import {useProfile} from '../../../hooks/account/useProfile';
import {formatTimestamp} from '../../../services/format/formatDate';
import {styles} from './styles';

interface ConversationRowProps {
  conversation: Conversation;
  onOpen: () => void;
  onDelete: () => void;
}

export function ConversationRow({
  conversation,
  onOpen,
  onDelete,
}: ConversationRowProps): ReactElement {
  const {timezone} = useProfile();
  const {id, title, themeId, updatedAt} = conversation;
  // Conversations about one theme share a palette.
  const paletteIndex =
    themeId === null ? 0 : THEME_IDS.indexOf(themeId) % MODALITIES.length;
  return (
    <View style={styles.row}>
      <MediaRow
        isCard
        artwork={{modality: MODALITIES[paletteIndex], seed: id}}
        overline={themeId === null ? undefined : THEME_LABELS[themeId]}
        title={title}
        subtitle={formatTimestamp(updatedAt, timezone)}
        trailing={
          <IconButton
            icon="trash"
            variant="quiet"
            color="textSecondary"
            accessibilityLabel={`Delete “${title}”`}
            onPress={onDelete}
          />
        }
        onPress={onOpen}
      />
    </View>
  );
}
