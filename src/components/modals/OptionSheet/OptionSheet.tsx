import type {ReactElement, ReactNode} from 'react';

import {Stack} from '../../layout/Stack';
import {OptionRow} from '../../ui/OptionRow';
import {BottomSheet, type BaseSheetProps} from '../BottomSheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  trailing?: ReactNode;
}

interface OptionSheetProps<Value> extends BaseSheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Drawn above the options. */
  children?: ReactNode;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: SheetOption<Value>): void {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <BottomSheet {...sheetProps}>
      {children}
      <Stack role="radiogroup" gap="sm">
        {options.map(option => (
          <OptionRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            trailing={option.trailing}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
