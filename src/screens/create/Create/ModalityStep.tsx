import {
  MODALITIES,
  type Modality,
  MODALITY_LABELS,
} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {type ArtworkSource, CoverCard} from '../../../components/ui';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {styles} from './styles';
import type {CreateForm} from './useCreateForm';

const DESCRIPTIONS: Record<Modality, string> = {
  subliminal: 'Affirmations beneath music',
  meditation: 'Identity, vision, sleep or calm',
  hypnosis: 'Deep relaxation, then suggestion',
  eft: 'Guided EFT rounds, point by point',
};

export const MODALITY_ARTWORK: Record<Modality, ArtworkSource> = {
  subliminal: {modality: 'subliminal', seed: 'subliminal', scene: 'ridges'},
  meditation: {modality: 'meditation', seed: 'meditation', scene: 'lake'},
  hypnosis: {modality: 'hypnosis', seed: 'hypnosis', scene: 'pines'},
  eft: {modality: 'eft', seed: 'eft', scene: 'dunes'},
};

export function ModalityStep({form}: {form: CreateForm}): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Row
      role="radiogroup"
      aria-label="Kind of session"
      align="stretch"
      isWrapping
      style={styles.modalityGrid}>
      {MODALITIES.map(modality => (
        <CoverCard
          key={modality}
          artwork={MODALITY_ARTWORK[modality]}
          title={MODALITY_LABELS[modality]}
          subtitle={DESCRIPTIONS[modality]}
          isSelected={modality === form.values.modality}
          style={isLargeText ? styles.fullWidthCard : styles.modalityCard}
          onPress={() => form.updateValues({modality})}
        />
      ))}
    </Row>
  );
}
