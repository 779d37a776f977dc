import {DELIVERY_TIME} from '@sotto/domain/capsules';
import {LIVE_SLOTS, type LiveSlot} from '@sotto/domain/live';
import type {ReactElement} from 'react';

import {
  type IconName,
  ListGroup,
  ListRow,
  SwitchRow,
} from '../../../components/ui';
import {useLiveReminder} from '../../../hooks/reminders/useLiveReminder';
import {useTrialReminder} from '../../../hooks/reminders/useTrialReminder';
import {formatTime} from '../../../services/format/formatTime';
import {formatSlotTime} from '../../../services/live/formatLive';

const SLOT_ROWS: Record<LiveSlot, {icon: IconName; title: string}> = {
  morning: {icon: 'sunrise', title: 'Morning session'},
  evening: {icon: 'moon', title: 'Evening session'},
};

function LiveReminderRow({slot}: {slot: LiveSlot}): ReactElement {
  const {isEnabled, toggleReminder} = useLiveReminder(slot);
  return (
    <SwitchRow
      {...SLOT_ROWS[slot]}
      subtitle={`5 minutes before ${formatSlotTime(slot)}`}
      value={isEnabled}
      onValueChange={toggleReminder}
    />
  );
}

/** The reminders whose time the user does not choose. */
export function EventReminders(): ReactElement {
  const trial = useTrialReminder();
  return (
    <>
      <ListGroup title="Live">
        {LIVE_SLOTS.map(slot => (
          <LiveReminderRow key={slot} slot={slot} />
        ))}
      </ListGroup>
      <ListGroup
        title="Now and then"
        footnote="Notifications follow your local time and never show anything you wrote.">
        {trial.isAvailable && (
          <SwitchRow
            icon="hourglass"
            title="End of your trial"
            subtitle="Two days before"
            value={trial.isEnabled}
            onValueChange={trial.setEnabled}
          />
        )}
        <ListRow
          icon="mail"
          title="Time capsules"
          subtitle={`${formatTime(DELIVERY_TIME)} on the day a letter opens`}
        />
      </ListGroup>
    </>
  );
}
