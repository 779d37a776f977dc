import type {HypnosisEnding, MeditationStyle} from '@sotto/domain/scripts';
import {type ReactElement, useState} from 'react';

import {OptionSheet, type SheetOption} from '../../../components/modals';
import {type IconName, ListRow} from '../../../components/ui';

export const STYLE_OPTIONS: SheetOption<MeditationStyle>[] = [
  {
    value: 'identity',
    label: 'Identity',
    description: 'Spend time as the person you’re becoming.',
  },
  {
    value: 'visualization',
    label: 'Visualization',
    description: 'Picture it going well, in detail.',
  },
  {
    value: 'sleep',
    label: 'Sleep',
    description: 'Slows down as it goes, and never wakes you.',
  },
  {
    value: 'calm',
    label: 'Nervous-system calm',
    description: 'Settle through breath and body.',
  },
];

export const ENDING_OPTIONS: SheetOption<HypnosisEnding>[] = [
  {
    value: 'wake',
    label: 'Return to waking',
    description: 'Counts you back up, ready for the day.',
  },
  {
    value: 'sleep',
    label: 'Drift to sleep',
    description: 'Fades out and leaves you resting.',
  },
];

interface FormatRowProps<Value> {
  title: string;
  icon: IconName;
  options: SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function FormatRow<Value>({
  icon,
  ...sheetProps
}: FormatRowProps<Value>): ReactElement {
  const {title, options, value} = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
}
