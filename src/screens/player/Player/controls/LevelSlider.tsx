import Slider from '@react-native-community/slider';
import type {Limits} from '@sotto/domain/schemas';
import type {ReactElement} from 'react';
import {clamp} from 'react-native-reanimated';

import {Row} from '../../../../components/layout';
import {AppText} from '../../../../components/ui';
import {colors} from '../../../../theme';
import {Adjustable} from './Adjustable';
import {styles} from './styles';

interface LevelSliderProps {
  label: string;
  value: number;
  valueText: string;
  limits: Limits;
  step: number;
  onChange(value: number): void;
}

export function LevelSlider({
  label,
  value,
  valueText,
  limits,
  step,
  onChange,
}: LevelSliderProps): ReactElement {
  return (
    <Adjustable
      label={label}
      valueText={valueText}
      onAdjust={direction =>
        onChange(clamp(value + direction * step, limits.min, limits.max))
      }>
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {valueText}
        </AppText>
      </Row>
      <Slider
        value={value}
        minimumValue={limits.min}
        maximumValue={limits.max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={styles.levelSlider}
        onValueChange={onChange}
      />
    </Adjustable>
  );
}
