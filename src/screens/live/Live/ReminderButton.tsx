import type {LiveSlot} from '@sotto/domain/live';
import type {ReactElement} from 'react';

import {Button} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';

export function ReminderButton({slot}: {slot: LiveSlot}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label={`Remind me each ${slot}`}
      onPress={() => navigation.navigate(ROUTES.REMINDERS)}
    />
  );
}
