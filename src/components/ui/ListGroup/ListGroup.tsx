import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {surfaceStyles} from '../Card';
import {styles} from './styles';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListGroup({
  title,
  footnote,
  children,
}: ListGroupProps): ReactElement {
  // toArray drops null and false, so a hidden row leaves no divider.
  const rows = Children.toArray(children);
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
      <View style={[surfaceStyles.card, styles.rows]}>
        {Children.map(rows, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </View>
      {footnote ? (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}
