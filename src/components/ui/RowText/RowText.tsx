import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {ColorName} from '../../../theme';
import {AppText} from '../AppText';
import {styles} from './styles';

interface RowTextProps {
  title: string;
  titleColor?: ColorName;
  overline?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  children?: ReactNode;
}

/** The text column that every kind of row shares. */
export function RowText({
  title,
  titleColor,
  overline,
  subtitle,
  subtitleColor = 'textSecondary',
  children,
}: RowTextProps): ReactElement {
  return (
    <View style={styles.column}>
      {overline ? (
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
      ) : null}
      <AppText variant="label" color={titleColor}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={subtitleColor}>
          {subtitle}
        </AppText>
      ) : null}
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}
