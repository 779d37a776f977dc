import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {EmptyState} from '../../../ui';

const FEATURES = {
  create: {
    artwork: {modality: 'eft', seed: 'create', scene: 'lake'},
    title: 'Sessions in your own words',
    message:
      'With a membership, Sotto writes and voices sessions from what you want to change.',
  },
  guide: {
    artwork: {modality: 'hypnosis', seed: 'guide', scene: 'lake'},
    title: 'Talk it through',
    message:
      'With a membership, the guide helps you trace a pattern to where it began and choose a next step.',
  },
  library: {
    artwork: {modality: 'meditation', seed: 'library', scene: 'aurora'},
    title: 'Open the full library',
    message:
      'With a membership, you get every ready-made session, and new ones each month.',
  },
  program: {
    artwork: {modality: 'eft', seed: 'program', scene: 'ridges'},
    title: 'Ninety days, one focus',
    message:
      'With a membership, you get a daily practice built around your focus, and a personal session each week.',
  },
  clone: {
    artwork: {modality: 'subliminal', seed: 'clone', scene: 'pines'},
    title: 'A voice closer to yours',
    message:
      'With a membership, your subliminals can be spoken in a likeness of your pitch and tone.',
  },
  journal: {
    artwork: {modality: 'hypnosis', seed: 'journal', scene: 'pines'},
    title: 'One question an evening',
    message:
      'A membership opens your journal, and it stays yours to write in afterward.',
  },
  capsules: {
    artwork: {modality: 'subliminal', seed: 'capsules', scene: 'dunes'},
    title: 'Letters to your future self',
    message:
      'With a membership, you can seal a letter for up to ten years. It arrives even if the membership ends.',
  },
} as const;

interface MembershipLockProps {
  feature: keyof typeof FEATURES;
}

export function MembershipLock({feature}: MembershipLockProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      {...FEATURES[feature]}
      icon="lock"
      action={{
        label: 'See membership',
        onPress: () => navigation.navigate(ROUTES.PAYWALL),
      }}
    />
  );
}
