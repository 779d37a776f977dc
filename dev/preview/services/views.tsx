import type {CSSProperties, ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';

import type {
  DateTimePickerProps,
  GradientProps,
  Views,
} from '../../../src/device/views';
import {colors as themeColors, fonts, radii, spacing} from '../../../src/theme';

const INPUT_STYLE: CSSProperties = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.thumbnail,
  background: themeColors.control,
  color: themeColors.text,
  colorScheme: 'dark',
  font: `22px ${fonts.regular}`,
};

function Gradient({
  colors,
  locations,
  style,
  children,
}: GradientProps): ReactElement {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const gradientStyle = {
    backgroundImage: `linear-gradient(${stops.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}

function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <input
      type={props.mode}
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      style={INPUT_STYLE}
      required
      onChange={({target}) =>
        target.validity.valid && props.onChange(target.value)
      }
    />
  );
}

export const previewViews: Views = {
  Gradient,
  DateTimePicker,
  pickerPresentation: 'inline',
};
