import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {Notice} from '../../../ui';

export function AbuseNotice(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Notice
      icon="heart-handshake"
      title="You deserve to feel safe"
      message="If someone is hurting or frightening you, it isn’t your fault. You can talk it through in confidence, whenever you’re ready."
      action={{
        label: 'See who can help',
        onPress: () =>
          navigation.navigate(ROUTES.CRISIS_HELP, {topic: 'abuse'}),
      }}
    />
  );
}
