import type {Modality} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {AppText, Touchable} from '../../../components/ui';
import {listLengthOptions} from '../../../services/create/lengthOptions';
import {styles} from './styles';

interface LengthPickerProps {
  modality: Modality;
  lengthMin: number;
  onChange: (lengthMin: number) => void;
}

export function LengthPicker({
  modality,
  lengthMin,
  onChange,
}: LengthPickerProps): ReactElement {
  return (
    <Row
      role="radiogroup"
      aria-label="Length"
      gap="none"
      style={styles.lengthTrack}>
      {listLengthOptions(modality).map(optionMin => {
        const isSelected = optionMin === lengthMin;
        return (
          <Touchable
            key={optionMin}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${optionMin} minutes`}
            style={[styles.lengthOption, isSelected && styles.selectedLength]}
            onPress={() => onChange(optionMin)}>
            <AppText
              variant="label"
              color={isSelected ? 'textOnPrimary' : 'text'}>
              {optionMin}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}
