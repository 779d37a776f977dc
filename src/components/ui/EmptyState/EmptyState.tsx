import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {AppText} from '../AppText';
import {Artwork, type ArtworkSource} from '../Artwork';
import {Button, type ButtonAction} from '../Button';
import {Icon, type IconName} from '../Icon';
import {styles} from './styles';

const ARTWORK_TO_WINDOW_HEIGHT_RATIOS = {regularText: 0.2, largeText: 0.14};

interface EmptyStateProps {
  title: string;
  message: string;
  /** Null leaves the picture and `icon` out. */
  artwork?: ArtworkSource | null;
  icon?: IconName;
  action?: ButtonAction;
}

export function EmptyState({
  message,
  title,
  artwork = {modality: 'meditation', seed: message},
  icon,
  action,
}: EmptyStateProps): ReactElement {
  const ratio =
    ARTWORK_TO_WINDOW_HEIGHT_RATIOS[
      useIsLargeText() ? 'largeText' : 'regularText'
    ];
  const size = Math.round(useWindowDimensions().height * ratio);
  return (
    <View style={styles.container}>
      {artwork && (
        <View style={styles.halo}>
          <View style={[styles.artwork, {width: size, height: size}]}>
            <Artwork {...artwork} detail="cover" />
          </View>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} color="textOnPrimary" />
            </View>
          )}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}
