import type {ReactElement} from 'react';

import {StatusHero} from '../../../components/features/app/StatusHero';
import {Button, Icon, IconButton} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {sizes} from '../../../theme';
import {CloneScreen} from './CloneScreen';

interface PendingViewProps {
  hasWorkingClone: boolean;
  onDelete: () => void;
}

export function PendingView({
  hasWorkingClone,
  onDelete,
}: PendingViewProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <CloneScreen
      trailing={
        <IconButton
          icon="trash"
          accessibilityLabel="Delete voice clone"
          onPress={onDelete}
        />
      }
      footer={
        <Button
          label="Come back later"
          variant="outline"
          onPress={navigation.goBack}
        />
      }>
      <StatusHero
        title="Learning your voice"
        message={
          hasWorkingClone
            ? 'This takes about a minute. Your current voice works until the new one is ready.'
            : 'We’re checking your consent and matching your pitch and tone. This takes about a minute, and you don’t need to stay.'
        }>
        <Icon name="audio-lines" size={sizes.touchTarget} />
      </StatusHero>
    </CloneScreen>
  );
}
