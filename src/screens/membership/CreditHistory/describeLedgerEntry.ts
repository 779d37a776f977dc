import {
  type LedgerEntry,
  MESSAGES_PER_CREDIT,
  TRIAL_PERIOD_KEY,
} from '@sotto/domain/credits';

import type {IconName} from '../../../components/ui';

interface EntryDescription {
  label: string;
  icon: IconName;
}

function describeGrant(periodKey: string | null): EntryDescription {
  switch (periodKey) {
    case null:
      return {label: 'Adjustment', icon: 'sliders-horizontal'};
    case TRIAL_PERIOD_KEY:
      return {label: 'Trial credits', icon: 'gift'};
    default:
      return {label: 'Monthly credits', icon: 'sparkles'};
  }
}

export function describeLedgerEntry({
  reason,
  delta,
  refId,
}: LedgerEntry): EntryDescription {
  switch (reason) {
    case 'grant':
      return describeGrant(refId);
    case 'session':
      return delta === 0
        ? {label: 'Program session', icon: 'route'}
        : {label: 'Session', icon: 'audio-lines'};
    case 'chat':
      return {
        label: `${MESSAGES_PER_CREDIT} guide messages`,
        icon: 'message-circle',
      };
    case 'refund':
      return {label: 'Refund', icon: 'undo-2'};
  }
}

export function formatDelta(delta: number): string {
  if (delta === 0) {
    return 'No charge';
  }
  return delta > 0 ? `+${delta}` : `−${-delta}`;
}
