import moment from 'moment';
import type {ReactElement} from 'react';

import {PickerField, type BasePickerFieldProps} from '../PickerField';

interface TimeFieldProps extends BasePickerFieldProps {
  /** HH:mm. */
  value: string;
}

export function TimeField({
  value,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      formattedValue={moment.utc(value, 'HH:mm').format('LT')}
      pickerOptions={{mode: 'time', value}}
    />
  );
}
