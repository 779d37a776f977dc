import {ADULT_AGE_YEARS} from '@sotto/domain/profile';
import type {PropsWithChildren, ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {Screen} from '../../../layout';
import {Button, EmptyState} from '../../../ui';

/** `children` are further footer controls. */
export function AgeRefusal({children}: PropsWithChildren): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      footer={
        <>
          {children}
          <Button
            label="Find someone to talk to"
            icon="life-buoy"
            variant="tonal"
            onPress={() => navigation.navigate(ROUTES.CRISIS_HELP)}
          />
        </>
      }>
      <EmptyState
        artwork={{modality: 'hypnosis', seed: 'age', scene: 'lake'}}
        icon="shield-check"
        title="Sotto is for adults"
        message={`You need to be ${ADULT_AGE_YEARS} or older to use it. If something is weighing on you, please talk to an adult you trust, or to a helpline.`}
      />
    </Screen>
  );
}
