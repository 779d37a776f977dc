import {Children, type ComponentProps, type ReactElement} from 'react';
import {View} from 'react-native';

import {surfaceStyles} from '../Card';
import {Group} from '../Group';
import {styles} from './styles';

export function ListGroup({
  children,
  ...groupProps
}: ComponentProps<typeof Group>): ReactElement {
  // toArray drops null and false, so a hidden row leaves no divider.
  const rows = Children.toArray(children);
  return (
    <Group {...groupProps}>
      <View style={[surfaceStyles.card, styles.rows]}>
        {Children.map(rows, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </View>
    </Group>
  );
}
