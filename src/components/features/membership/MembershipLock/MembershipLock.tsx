import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {LockedState} from '../../../ui';

const FEATURES = {
  create: {
    title: 'Sessions in your own words',
    message:
      'With a membership, Sotto writes and voices sessions from what you want to change.',
  },
  guide: {
    title: 'Talk it through',
    message:
      'With a membership, the guide helps you trace a pattern to where it began and choose a next step.',
  },
  library: {
    title: 'Open the full library',
    message:
      'With a membership, you get every ready-made session, and new ones each month.',
  },
  program: {
    title: 'Ninety days, one focus',
    message:
      'With a membership, you get a daily practice built around your focus, and a personal session each week.',
  },
  clone: {
    title: 'A voice closer to yours',
    message:
      'With a membership, your subliminals can be spoken in a likeness of your pitch and tone.',
  },
};

interface MembershipLockProps {
  feature: keyof typeof FEATURES;
}

export function MembershipLock({feature}: MembershipLockProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LockedState
      {...FEATURES[feature]}
      onUnlock={() => navigation.navigate(ROUTES.PAYWALL)}
    />
  );
}
