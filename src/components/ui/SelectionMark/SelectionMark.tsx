import type {ReactElement} from 'react';
import {View} from 'react-native';

import {sizes} from '../../../theme';
import {Icon} from '../Icon';
import {styles} from './styles';

interface SelectionMarkProps {
  isSelected: boolean;
}

export function SelectionMark({isSelected}: SelectionMarkProps): ReactElement {
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && (
        <Icon name="check" size={sizes.iconSmall} color="textOnPrimary" />
      )}
    </View>
  );
}
