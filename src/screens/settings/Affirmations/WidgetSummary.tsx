import {countWidgetAffirmations} from '@sotto/domain/account';
import {
  type Affirmation,
  MAX_WIDGET_AFFIRMATION_COUNT,
} from '@sotto/domain/profile';
import type {ReactElement} from 'react';

import {type ArtworkSource, MediaRow} from '../../../components/ui';

const ARTWORK: ArtworkSource = {
  modality: 'subliminal',
  seed: 'widget',
  scene: 'lake',
};

export function WidgetSummary({
  affirmations,
}: {
  affirmations: Affirmation[];
}): ReactElement {
  return (
    <MediaRow
      isCard
      artwork={ARTWORK}
      title={`${countWidgetAffirmations(affirmations)} of ${MAX_WIDGET_AFFIRMATION_COUNT} on your widget`}
      subtitle="Switch on the ones you want to see on your home screen."
    />
  );
}
