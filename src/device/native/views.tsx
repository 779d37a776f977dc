import NativeDateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import type {ReactElement} from 'react';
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
  const valueFormat = VALUE_FORMATS[props.mode];
  return (
    <NativeDateTimePicker
      mode={props.mode}
      display="spinner"
      themeVariant="dark"
      accessibilityLabel={props.accessibilityLabel}
      value={moment(props.value, valueFormat).toDate()}
      minimumDate={parseDateLimit(props.minimumDate)}
      maximumDate={parseDateLimit(props.maximumDate)}
      onValueChange={(_event, date) =>
        props.onChange(moment(date).format(valueFormat))
      }
      onDismiss={props.onDismiss}
    />
  );
}

export const nativeViews: Views = {
  Gradient,
  DateTimePicker,
  pickerPresentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
};
