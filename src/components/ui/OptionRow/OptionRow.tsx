import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {surfaceStyles} from '../Card';
import {RowText} from '../RowText';
import {SelectionMark} from '../SelectionMark';
import {joinLabels, Touchable} from '../Touchable';
import {styles} from './styles';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Drawn beside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
}

export function OptionRow({
  title,
  subtitle,
  isSelected,
  isDisabled,
  onPress,
  trailing,
}: OptionRowProps): ReactElement {
  return (
    <View
      style={[surfaceStyles.card, styles.row, isSelected && styles.selected]}>
      <Touchable
        accessibilityLabel={joinLabels(title, subtitle)}
        role="radio"
        aria-checked={isSelected}
        isDisabled={isDisabled}
        style={styles.content}
        onPress={onPress}>
        <SelectionMark isSelected={isSelected} />
        <RowText title={title} subtitle={subtitle} />
      </Touchable>
      {trailing}
    </View>
  );
}
