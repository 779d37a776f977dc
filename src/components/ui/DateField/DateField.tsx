import type {LocalDate} from '@sotto/domain/schemas';
import {type ReactElement, useState} from 'react';
import {Keyboard} from 'react-native';

import {formatDate} from '../../../services/format/formatDate';
import {PickerSheet} from '../../modals/PickerSheet';
import {AppText} from '../AppText';
import {type BaseFieldProps, Field, inputFrameStyles} from '../Field';
import {Icon} from '../Icon';
import {joinLabels, Touchable} from '../Touchable';
import {styles} from './styles';

interface DateFieldProps extends BaseFieldProps {
  value: LocalDate | null;
  /** Where the picker opens while `value` is null. */
  initialDate: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  placeholder?: string;
  onChange: (value: LocalDate) => void;
}

export function DateField({
  value,
  initialDate,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const formattedValue = value ? formatDate(value) : undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={joinLabels(fieldProps.label, formattedValue)}
        style={[
          inputFrameStyles.frame,
          styles.pill,
          Boolean(fieldProps.error) && inputFrameStyles.invalid,
        ]}
        onPress={openPicker}>
        <AppText
          variant="bodyLarge"
          color={formattedValue ? 'text' : 'textSecondary'}
          style={styles.value}>
          {formattedValue ?? placeholder}
        </AppText>
        <Icon name="calendar" />
      </Touchable>
      <PickerSheet
        mode="date"
        value={value ?? initialDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        isVisible={isOpen}
        title={fieldProps.label}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
