import {getDeliveryDateRange} from '@sotto/domain/capsules';
import type {LocalDate} from '@sotto/domain/schemas';
import {addDays, addYears} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {Stack} from '../../../components/layout';
import {Chip, ChipRow, DateField} from '../../../components/ui';
import {useToday} from '../../../hooks/useToday';

interface DeliveryDateFieldProps {
  value: LocalDate | null;
  error: string | null;
  onChange(date: LocalDate): void;
}

export function DeliveryDateField({
  value,
  error,
  onChange,
}: DeliveryDateFieldProps): ReactElement {
  const today = useToday();
  const range = getDeliveryDateRange(today);
  const presets = [
    {label: 'Tomorrow', date: range.minimumDate},
    {label: '30 days', date: addDays(today, 30)},
    {label: '90 days', date: addDays(today, 90)},
    {label: '1 year', date: addYears(today, 1)},
    {label: '5 years', date: addYears(today, 5)},
    {label: '10 years', date: range.maximumDate},
  ];
  return (
    <Stack gap="xs">
      <DateField
        {...range}
        label="Opens on"
        value={value}
        initialDate={range.minimumDate}
        error={error}
        onChange={onChange}
      />
      <ChipRow>
        {presets.map(({label, date}) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
