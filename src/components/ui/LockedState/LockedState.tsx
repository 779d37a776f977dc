import type {ReactElement} from 'react';

import type {ArtworkSource} from '../Artwork';
import {BenefitList, type Benefit} from '../BenefitList';
import {EmptyState} from '../EmptyState';

const ARTWORK: ArtworkSource = {modality: 'eft', seed: 'locked', scene: 'lake'};

interface LockedStateProps {
  title: string;
  /** What membership adds here. */
  message: string;
  benefits?: readonly Benefit[];
  onUnlock: () => void;
}

export function LockedState({
  title,
  message,
  benefits,
  onUnlock,
}: LockedStateProps): ReactElement {
  return (
    <EmptyState
      artwork={ARTWORK}
      icon="lock"
      title={title}
      message={message}
      action={{label: 'See membership', onPress: onUnlock}}>
      {benefits && <BenefitList benefits={benefits} />}
    </EmptyState>
  );
}
