import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {styles} from './styles';

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Related controls under a small heading. */
export function Group({title, footnote, children}: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <AppText
          role="heading"
          variant="overline"
          color="textSecondary"
          style={styles.caption}>
          {title}
        </AppText>
      ) : null}
      {children}
      {footnote ? (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}
