import type {Enrollment} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {useMembership} from '../../../../hooks/account/useMembership';
import {useEnrollmentSync} from '../../../../hooks/practice/useEnrollmentSync';
import {selectEnrollment} from '../../../../store/practice/selectEnrollment';
import {useAppSelector} from '../../../../store/typedHooks';
import {Screen} from '../../../layout';
import {Skeleton} from '../../../ui';
import {PendingState} from '../../app/PendingState';
import {MembershipLock} from '../../membership/MembershipLock';
import {ProgramIntroduction} from './ProgramIntroduction';

interface ProgramGateProps {
  header: ReactElement;
  isTab?: boolean;
  children: (enrollment: Enrollment) => ReactElement;
}

/** Has its own listener, so that it can retry. */
function PendingEnrollment(): ReactElement {
  return (
    <PendingState
      resource={useEnrollmentSync()}
      offlineMessage="Your program will load when you’re back online.">
      <Skeleton rowCount={2} />
      <Skeleton shape="largeCard" />
    </PendingState>
  );
}

/** Renders `children` for an enrolled member, and the locked, loading or not-started screen otherwise. */
export function ProgramGate({
  children,
  ...screenProps
}: ProgramGateProps): ReactElement {
  const {hasAccess} = useMembership();
  const enrollment = useAppSelector(selectEnrollment);
  if (!hasAccess) {
    return (
      <Screen {...screenProps}>
        <MembershipLock feature="program" />
      </Screen>
    );
  }
  if (enrollment === undefined) {
    return (
      <Screen {...screenProps}>
        <PendingEnrollment />
      </Screen>
    );
  }
  return enrollment === null ? (
    <ProgramIntroduction {...screenProps} />
  ) : (
    children(enrollment)
  );
}
