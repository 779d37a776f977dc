import moment from 'moment';
import {type ReactElement, useSyncExternalStore} from 'react';

import {callDevAction} from '../../fakes/callDevAction';
import type {FakePush} from '../../push/createFakePush';
import {LAUNCHER_URL} from '../settings';
import {ActionButton, Section, type SectionProps} from './controls';

export function PushSection({services}: SectionProps): ReactElement {
  const push = services.push as FakePush;
  const {scheduled, displayed} = useSyncExternalStore(
    push.state.onChange,
    push.state.getValue,
  );
  const nextTimeMs = Math.min(...scheduled.map(({timeMs}) => timeMs));
  return (
    <Section title="Notifications">
      <p>
        {scheduled.length} scheduled, {displayed.length} arrived
      </p>
      {scheduled.length > 0 && (
        <ActionButton
          label="Next notification"
          onPress={() =>
            callDevAction(LAUNCHER_URL, 'setClock', {nowMs: nextTimeMs})
          }
        />
      )}
      {displayed.map((notification, index) => (
        <button
          key={index}
          className="notification"
          onClick={() => push.tapNotification(notification)}>
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
          <small>{moment(notification.timeMs).format('lll')}</small>
        </button>
      ))}
    </Section>
  );
}
