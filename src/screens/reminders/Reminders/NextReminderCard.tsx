import {MINUTE_MS} from '@sotto/domain/time';
import moment from 'moment-timezone';
import type {ReactElement} from 'react';

import {type ArtworkSource, CoverCard} from '../../../components/ui';
import {useProfile} from '../../../hooks/account/useProfile';
import {useNow} from '../../../hooks/useNow';
import {planNotifications} from '../../../services/reminders/planNotifications';
import {selectPlanInput} from '../../../store/reminders/selectPlanInput';
import {useAppSelector} from '../../../store/typedHooks';

const ARTWORK: ArtworkSource = {
  modality: 'eft',
  seed: 'reminders',
  scene: 'lake',
};

export function NextReminderCard(): ReactElement | null {
  const input = useAppSelector(selectPlanInput);
  const nowMs = useNow(MINUTE_MS);
  const {timezone} = useProfile();
  if (!input.isPermissionGranted) {
    return null;
  }
  const next = planNotifications(input, nowMs, timezone)
    .sort((first, second) => first.timeMs - second.timeMs)
    .at(0);
  const caption = next
    ? {
        title: moment
          .tz(next.timeMs, timezone)
          .calendar(nowMs, {sameElse: 'LL'}),
        subtitle: 'Your next reminder',
      }
    : {title: 'All quiet', subtitle: 'Turn on only what helps.'};
  return <CoverCard {...caption} artwork={ARTWORK} size="small" />;
}
