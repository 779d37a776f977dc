import type {ReactElement} from 'react';

import {sizes} from '../../../../theme';
import {Stack} from '../../../layout';
import {
  AppText,
  type ArtworkSource,
  IconCircle,
  type IconName,
  useAnnouncement,
} from '../../../ui';
import {styles} from './styles';

export const SAFETY_ARTWORK: ArtworkSource = {
  modality: 'meditation',
  seed: 'safety',
  scene: 'lake',
  showDisc: false,
};

interface SafetyIntroProps {
  icon: IconName;
  title: string;
  body: string;
}

export function SafetyIntro({
  icon,
  title,
  body,
}: SafetyIntroProps): ReactElement {
  useAnnouncement(title);
  return (
    <Stack align="center" justify="center" style={styles.intro}>
      <IconCircle icon={icon} size={sizes.control} color="accent" />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {body}
      </AppText>
    </Stack>
  );
}
