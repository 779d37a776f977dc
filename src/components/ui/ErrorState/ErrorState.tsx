import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ArtworkSource} from '../Artwork';
import {EmptyState} from '../EmptyState';
import type {IconName} from '../Icon';
import {useAnnouncement} from '../Notice';
import {styles} from './styles';

const ARTWORK: ArtworkSource = {
  modality: 'hypnosis',
  seed: 'error',
  scene: 'pines',
};

interface ErrorStateProps {
  /** The reason, in the user's words. */
  message: string;
  title?: string;
  icon?: IconName;
  onRetry: () => void;
}

export function ErrorState({
  message,
  title = 'That didn’t load',
  icon = 'circle-alert',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.container}>
      <EmptyState
        artwork={ARTWORK}
        icon={icon}
        title={title}
        message={message}
        action={{label: 'Try again', onPress: onRetry}}
      />
    </View>
  );
}
