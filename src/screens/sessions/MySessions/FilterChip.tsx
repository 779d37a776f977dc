import {type ReactElement, useState} from 'react';

import {OptionSheet, type SheetOption} from '../../../components/modals';
import {Chip} from '../../../components/ui';

interface FilterChipProps<Value> {
  title: string;
  /** The first option turns the filter off. */
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

export function FilterChip<Value>(props: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = props.options.findIndex(
    ({value}) => value === props.value,
  );
  const {label} = props.options[selectedIndex];
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${props.title}: ${label}`}
        isDropdown
        isSelected={selectedIndex > 0}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...props}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
