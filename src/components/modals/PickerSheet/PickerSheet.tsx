import {type ReactElement, useState} from 'react';

import type {DateTimePickerProps} from '../../../device/views';
import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {Button} from '../../ui/Button';
import {type BaseSheetProps, BottomSheet} from '../BottomSheet';

type PickerOptions = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
>;

interface PickerSheetProps extends BaseSheetProps, PickerOptions {
  /** Called after `onClose`, and only when the user confirms. */
  onSelect: (value: string) => void;
}

/** The platform's date or time picker: in a sheet on iOS, and as its own dialog on Android. */
export function PickerSheet({
  isVisible,
  title,
  onClose,
  onSelect,
  value,
  ...pickerOptions
}: PickerSheetProps): ReactElement | null {
  const {views} = useDeviceServices();
  const [draftValue, setDraftValue] = useState<string | null>(null);

  function closePicker(): void {
    setDraftValue(null);
    onClose();
  }

  function confirmValue(confirmedValue: string): void {
    closePicker();
    onSelect(confirmedValue);
  }

  const pickerProps = {
    ...pickerOptions,
    accessibilityLabel: title,
    value: draftValue ?? value,
    onDismiss: closePicker,
  };
  if (views.pickerPresentation === 'dialog') {
    return isVisible ? (
      <views.DateTimePicker {...pickerProps} onChange={confirmValue} />
    ) : null;
  }
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      footer={
        <Button label="Done" onPress={() => confirmValue(pickerProps.value)} />
      }
      onClose={closePicker}>
      <views.DateTimePicker {...pickerProps} onChange={setDraftValue} />
    </BottomSheet>
  );
}
