import {type ReactElement, useState} from 'react';

import {PickerSheet} from '../../../components/modals';
import {
  ErrorNotice,
  type IconName,
  ListGroup,
  ListRow,
  SwitchRow,
} from '../../../components/ui';
import {
  type ReminderField,
  useDailyReminder,
} from '../../../hooks/reminders/useDailyReminder';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {ROUTES} from '../../../navigation/routes';
import {formatTime} from '../../../services/format/formatTime';

interface DailyReminderGroupProps {
  field: ReminderField;
  icon: IconName;
  title: string;
  subtitle: string;
  isLocked: boolean;
}

export function DailyReminderGroup({
  field,
  icon,
  title,
  subtitle,
  isLocked,
}: DailyReminderGroupProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {time, defaultTime, save} = useDailyReminder(field);
  const [isPicking, setIsPicking] = useState(false);

  if (isLocked) {
    return (
      <ListGroup>
        <ListRow
          icon="lock"
          title={title}
          subtitle="Part of the membership"
          onPress={() => navigation.navigate(ROUTES.PAYWALL)}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={icon}
          title={title}
          subtitle={isOnline ? subtitle : 'Reconnect to change this'}
          value={time !== null}
          isDisabled={!isOnline}
          onValueChange={isEnabled => save.run(isEnabled ? defaultTime : null)}
        />
        {time !== null && (
          <ListRow
            icon="clock"
            title="Remind me at"
            value={formatTime(time)}
            valueColor="accent"
            accessibilityLabel={`${title} time, ${formatTime(time)}`}
            isDisabled={!isOnline || save.isPending}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ListGroup>
      <ErrorNotice message={save.errorMessage} />
      <PickerSheet
        isVisible={isPicking}
        title="Remind me at"
        mode="time"
        value={time ?? defaultTime}
        onSelect={save.run}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
