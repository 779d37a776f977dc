import type {Capsule} from '@sotto/domain/capsules';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';

import {Stack} from '../../../components/layout';
import {AppText, useAnnouncement} from '../../../components/ui';
import {useToday} from '../../../hooks/useToday';
import {formatRelativeDate} from '../../../services/capsules/formatCapsule';
import {formatDate} from '../../../services/format/formatDate';
import {motion} from '../../../theme';
import {styles} from './styles';

export function Letter({
  capsule,
  body,
}: {
  capsule: Capsule;
  body: string;
}): ReactElement {
  const today = useToday();
  useAnnouncement('Your letter is open.');
  return (
    <Animated.View
      entering={FadeInDown.duration(motion.fadeMs)}
      style={styles.sheet}>
      <Stack gap="sm">
        <AppText variant="overline" color="textOnPrimary">
          {formatDate(capsule.sealedOn)}
        </AppText>
        <AppText variant="spokenLarge" color="textOnPrimary" role="heading">
          {capsule.title}
        </AppText>
      </Stack>
      <View style={styles.divider} />
      <AppText
        variant="bodyLarge"
        color="textOnPrimary"
        selectable
        style={styles.body}>
        {body}
      </AppText>
      <AppText variant="labelSmall" color="textOnPrimary" align="right">
        From you, {formatRelativeDate(capsule.sealedOn, today)}
      </AppText>
    </Animated.View>
  );
}
