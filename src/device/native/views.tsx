import NativeDateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import {type ReactElement, useCallback, useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type {DateTimePickerProps, GradientProps, Views} from '../views';

const VALUE_FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

function Gradient({
  colors,
  locations,
  ...viewProps
}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[...colors]}
      locations={locations && [...locations]}
      {...viewProps}
    />
  );
}

function parseDateLimit(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : moment(date).toDate();
}

function DateTimePicker(props: DateTimePickerProps): ReactElement {
  // A new callback makes the Android dialog reset to `value`, which discards the user's selection.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    const {mode, onChange} = latestProps.current;
    onChange(moment(date).format(VALUE_FORMATS[mode]));
  }, []);
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <NativeDateTimePicker
      mode={props.mode}
      display="spinner"
      themeVariant="dark"
      accessibilityLabel={props.accessibilityLabel}
      value={moment(props.value, VALUE_FORMATS[props.mode]).toDate()}
      minimumDate={parseDateLimit(props.minimumDate)}
      maximumDate={parseDateLimit(props.maximumDate)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

export const nativeViews: Views = {
  Gradient,
  DateTimePicker,
  pickerPresentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
};
