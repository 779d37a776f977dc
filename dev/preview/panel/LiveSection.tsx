import type {ReactElement} from 'react';

import {callDevAction} from '../../fakes/callDevAction';
import {LAUNCHER_URL} from '../settings';
import {ActionButton, Section, type SectionProps} from './controls';

export function LiveSection({services}: SectionProps): ReactElement {
  return (
    <Section title="Live">
      <ActionButton
        label="Next live session"
        onPress={() =>
          callDevAction(LAUNCHER_URL, 'jumpToNextLiveSession', {
            timezone: services.clock.getTimezone(),
          })
        }
      />
    </Section>
  );
}
