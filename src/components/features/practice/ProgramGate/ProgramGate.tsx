import type {Enrollment} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {useMembership} from '../../../../hooks/account/useMembership';
import {selectEnrollment} from '../../../../store/practice/selectEnrollment';
import {useAppSelector} from '../../../../store/typedHooks';
import {Screen} from '../../../layout';
import {MembershipLock} from '../../membership/MembershipLock';
import {EnrollmentLoading} from '../EnrollmentLoading';
import {ProgramIntroduction} from './ProgramIntroduction';

interface ProgramGateProps {
  header: ReactElement;
  isTab?: boolean;
  children: (enrollment: Enrollment) => ReactElement;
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
        <EnrollmentLoading />
      </Screen>
    );
  }
  return enrollment === null ? (
    <ProgramIntroduction {...screenProps} />
  ) : (
    children(enrollment)
  );
}
