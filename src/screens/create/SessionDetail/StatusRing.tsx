import type {Session} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {
  AppText,
  BreathingRing,
  Icon,
  ProgressRing,
} from '../../../components/ui';
import {formatPercent} from '../../../services/format/formatPercent';
import {sizes} from '../../../theme';

const RING_TO_WINDOW_HEIGHT_RATIO = 0.22;

const STATUS_ICONS = {
  draft: 'pencil',
  ready: 'check',
  failed: 'volume-x',
} as const;

export function StatusRing({session}: {session: Session}): ReactElement {
  const {status, renderProgress} = session;
  const size = Math.round(
    useWindowDimensions().height * RING_TO_WINDOW_HEIGHT_RATIO,
  );
  if (status === 'rendering') {
    return (
      <ProgressRing
        size={size}
        progress={renderProgress}
        accessibilityLabel="Voicing progress">
        <AppText variant="number">{formatPercent(renderProgress)}</AppText>
      </ProgressRing>
    );
  }
  return (
    <BreathingRing size={size} isActive={status === 'ready'}>
      <Icon
        name={STATUS_ICONS[status]}
        size={sizes.touchTarget}
        color={status === 'failed' ? 'error' : 'text'}
      />
    </BreathingRing>
  );
}
