import {type ReactElement, useState} from 'react';

import {OptionSheet, type SheetOption} from '../../../../components/modals';
import {AppText, IconButton, type IconName} from '../../../../components/ui';

interface TimerButtonProps<Value> {
  icon: IconName;
  title: string;
  description: string;
  options: SheetOption<Value | null>[];
  /** Null while the timer is off. */
  value: Value | null;
  onSelect(value: Value | null): void;
}

export function TimerButton<Value>({
  icon,
  description,
  ...sheetProps
}: TimerButtonProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {title, options, value} = sheetProps;
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <IconButton
        icon={icon}
        variant={value === null ? 'tonal' : 'primary'}
        accessibilityLabel={`${title}: ${selectedLabel}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <AppText color="textSecondary">{description}</AppText>
      </OptionSheet>
    </>
  );
}
