import {canWriteJournal} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {PermissionNotice} from '../../../components/features/reminders/PermissionNotice';
import {Screen, ScreenHeader, Stack} from '../../../components/layout';
import {useMembership} from '../../../hooks/account/useMembership';
import type {ScreenProps} from '../../../navigation/routes';
import {DailyReminderGroup} from './DailyReminderGroup';
import {EventReminders} from './EventReminders';
import {NextReminderCard} from './NextReminderCard';

export function Reminders({
  navigation,
}: ScreenProps<'Reminders'>): ReactElement {
  const {status, hasAccess} = useMembership();
  return (
    <Screen
      gap="xl"
      header={<ScreenHeader title="Reminders" onBack={navigation.goBack} />}>
      <Stack gap="md">
        <PermissionNotice subject="reminder" />
        <NextReminderCard />
        <DailyReminderGroup
          field="reminderTime"
          icon="route"
          title="Daily practice"
          subtitle="Skipped once the day’s task is done"
          isLocked={!hasAccess}
        />
        <DailyReminderGroup
          field="reflectionReminderTime"
          icon="moon-star"
          title="Evening reflection"
          subtitle="Brings you the evening’s question"
          isLocked={!canWriteJournal(status)}
        />
      </Stack>
      <EventReminders />
    </Screen>
  );
}
