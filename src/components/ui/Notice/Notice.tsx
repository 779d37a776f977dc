import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {Button, type ButtonAction} from '../Button';
import {Icon, type IconName} from '../Icon';
import {joinLabels} from '../Touchable';
import {styles} from './styles';
import {useAnnouncement} from './useAnnouncement';

const VARIANTS = {
  info: {role: 'status', icon: 'info', color: 'accent'},
  error: {role: 'alert', icon: 'circle-alert', color: 'error'},
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({
  message,
  title,
  variant = 'info',
  icon = VARIANTS[variant].icon,
  action,
}: NoticeProps): ReactElement {
  const {role, color} = VARIANTS[variant];
  useAnnouncement(joinLabels(title, message));
  return (
    <View role={role} style={[styles.notice, styles[variant]]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText variant="bodySmall">{message}</AppText>
        {action && (
          <Button {...action} variant="tonal" isSmall style={styles.action} />
        )}
      </View>
    </View>
  );
}
