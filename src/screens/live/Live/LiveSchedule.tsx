import {useIsCompact} from '../../../hooks/useIsCompact';
import {
  findNextOccurrence,
  getLivePhase,
  type LiveOccurrence,
} from '@sotto/domain/live';
import type {EpochMs} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {ListGroup, ListRow} from '../../../components/ui';
import {useProfile} from '../../../hooks/account/useProfile';
import {useLiveOccurrences} from '../../../hooks/live/useLiveOccurrences';
import {formatStartTime} from '../../../services/live/formatLive';

/** Today and tomorrow morning. */
const ROW_COUNT = 3;
const SLOT_ICONS = {morning: 'sunrise', evening: 'moon-star'} as const;
const PHASE_LABELS = {
  upcoming: 'Next',
  waiting: 'Next',
  live: 'Live',
  ended: 'Ended',
};

export function LiveSchedule({nowMs}: {nowMs: EpochMs}): ReactElement | null {
  const today = getLocalDate(nowMs, useProfile().timezone);
  // A short screen shows only the first row without scrolling.
  const isEndedShown = !useIsCompact();
  const occurrences = useLiveOccurrences()
    .filter(occurrence => occurrence.date >= today)
    .filter(
      occurrence => isEndedShown || getLivePhase(occurrence, nowMs) !== 'ended',
    )
    .slice(0, ROW_COUNT);
  const nextOccurrence = findNextOccurrence(occurrences, nowMs);

  function renderRow(occurrence: LiveOccurrence): ReactElement {
    const phase = getLivePhase(occurrence, nowMs);
    const isNext = occurrence === nextOccurrence;
    return (
      <ListRow
        key={occurrence.roomId}
        icon={SLOT_ICONS[occurrence.slot]}
        title={formatStartTime(occurrence, today)}
        subtitle={occurrence.event.title}
        value={isNext || phase === 'ended' ? PHASE_LABELS[phase] : undefined}
        valueColor={isNext ? 'accent' : 'textSecondary'}
      />
    );
  }

  return occurrences.length > 0 ? (
    <ListGroup>{occurrences.map(renderRow)}</ListGroup>
  ) : null;
}
