import type {ReactElement} from 'react';

import {ProgramGate} from '../../../components/features/practice/ProgramGate';
import {Screen, TabHeader} from '../../../components/layout';
import {ProgramOverview} from './ProgramOverview';

export function Program(): ReactElement {
  const header = <TabHeader title="Your 90 days" />;
  return (
    <ProgramGate isTab header={header}>
      {enrollment => (
        <Screen key={enrollment.enrollmentId} isTab header={header} gap="md">
          <ProgramOverview enrollment={enrollment} />
        </Screen>
      )}
    </ProgramGate>
  );
}
