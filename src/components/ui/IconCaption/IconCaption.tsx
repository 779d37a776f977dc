import type {ReactElement} from 'react';
import {View} from 'react-native';

import {type ColorName, sizes} from '../../../theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {styles} from './styles';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconCaption({
  icon,
  text,
  color = 'textSecondary',
}: IconCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={sizes.iconSmall} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
