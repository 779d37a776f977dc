import type {LocalDate} from '@sotto/domain/schemas';
import moment from 'moment';
import type {ReactElement} from 'react';

import {PickerField, type BasePickerFieldProps} from '../PickerField';

interface DateFieldProps extends BasePickerFieldProps {
  value: LocalDate | null;
  /** Where the picker opens while `value` is null. */
  initialDate: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export function DateField({
  value,
  initialDate,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      formattedValue={value ? moment.utc(value).format('LL') : undefined}
      pickerOptions={{
        mode: 'date',
        value: value ?? initialDate,
        minimumDate,
        maximumDate,
      }}
    />
  );
}
