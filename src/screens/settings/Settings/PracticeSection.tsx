import {countWidgetAffirmations} from '@sotto/domain/account';
import type {ReactElement} from 'react';

import {ListGroup, ListRow} from '../../../components/ui';
import {useProfile} from '../../../hooks/account/useProfile';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {useAppSelector} from '../../../store/typedHooks';

export function PracticeSection(): ReactElement {
  const navigation = useAppNavigation();
  const {reminderTime, reflectionReminderTime} = useProfile();
  const {liveSlots, permissionStatus} = useAppSelector(
    state => state.reminders,
  );
  const hasReminder =
    Boolean(reminderTime || reflectionReminderTime) || liveSlots.length > 0;
  const widgetCount = useAppSelector(state =>
    countWidgetAffirmations(state.account.affirmations),
  );
  return (
    <ListGroup title="Your practice">
      <ListRow
        icon="target"
        title="Focus"
        onPress={() => navigation.navigate(ROUTES.FOCUS)}
      />
      <ListRow
        icon="quote"
        title="Affirmations"
        value={`${widgetCount} on widget`}
        onPress={() => navigation.navigate(ROUTES.AFFIRMATIONS)}
      />
      <ListRow
        icon="bell"
        title="Reminders"
        value={hasReminder && permissionStatus === 'granted' ? 'On' : 'Off'}
        onPress={() => navigation.navigate(ROUTES.REMINDERS)}
      />
      <ListRow
        icon="circle-arrow-down"
        title="Downloads"
        onPress={() => navigation.navigate(ROUTES.DOWNLOADS)}
      />
      <ListRow
        icon="mic"
        title="Voice clone"
        onPress={() => navigation.navigate(ROUTES.VOICE_CLONE)}
      />
    </ListGroup>
  );
}
