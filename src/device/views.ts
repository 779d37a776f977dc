import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** A top-to-bottom gradient. */
export interface GradientProps {
  colors: readonly string[];
  locations?: readonly number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  /** YYYY-MM-DD in date mode, HH:mm in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Inline: called on every change. Dialog: called once, on confirmation. */
  onChange(value: string): void;
  /** Dialog only: called when the user cancels. */
  onDismiss(): void;
}

/** The views that exist only as native code. */
export interface Views {
  Gradient: ComponentType<GradientProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** An `inline` picker belongs in a sheet. A `dialog` picker opens itself when mounted. */
  pickerPresentation: 'inline' | 'dialog';
}
