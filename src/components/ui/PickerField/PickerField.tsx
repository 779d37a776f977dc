import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';

import {PickerSheet, type PickerOptions} from '../../modals/PickerSheet';
import {AppText} from '../AppText';
import {Field, inputFrameStyles, type BaseFieldProps} from '../Field';
import {Icon} from '../Icon';
import {joinLabels, Touchable} from '../Touchable';
import {styles} from './styles';

export interface BasePickerFieldProps extends BaseFieldProps {
  onChange: (value: string) => void;
  placeholder?: string;
  isDisabled?: boolean;
}

interface PickerFieldProps extends BasePickerFieldProps {
  formattedValue: string | undefined;
  pickerOptions: PickerOptions;
}

export function PickerField({
  formattedValue,
  pickerOptions,
  placeholder = `Choose a ${pickerOptions.mode}`,
  isDisabled,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={joinLabels(fieldProps.label, formattedValue)}
        isDisabled={isDisabled}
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
        <Icon name={pickerOptions.mode === 'date' ? 'calendar' : 'clock'} />
      </Touchable>
      <PickerSheet
        {...pickerOptions}
        isVisible={isOpen}
        title={fieldProps.label}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
