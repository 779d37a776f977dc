import {DAY_MS, HOUR_MS} from '@sotto/domain/time';
import moment from 'moment';
import type {ReactElement} from 'react';

import {callDevAction} from '../../fakes/callDevAction';
import type {ServerSettings} from '../../ServerSettings';
import {LAUNCHER_URL} from '../settings';
import {ActionButton, Section} from './controls';
import {usePolledAction} from './usePolledAction';

const STEPS_MS = {
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
  '+30 days': 30 * DAY_MS,
};

async function advanceClock(stepMs: number): Promise<void> {
  const {clockOffsetMs} = await callDevAction<ServerSettings>(
    LAUNCHER_URL,
    'getServerSettings',
  );
  await callDevAction(LAUNCHER_URL, 'setClock', {
    nowMs: Date.now() + clockOffsetMs + stepMs,
  });
}

export function ClockSection(): ReactElement {
  const settings = usePolledAction<ServerSettings>('getServerSettings');
  return (
    <Section title="Clock">
      <p>
        {moment(Date.now() + (settings?.clockOffsetMs ?? 0)).format('llll')}
      </p>
      {Object.entries(STEPS_MS).map(([label, stepMs]) => (
        <ActionButton
          key={label}
          label={label}
          onPress={() => advanceClock(stepMs)}
        />
      ))}
      <ActionButton
        label="Real time"
        onPress={() => callDevAction(LAUNCHER_URL, 'setClock', {nowMs: null})}
      />
    </Section>
  );
}
