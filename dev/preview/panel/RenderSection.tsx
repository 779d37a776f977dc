import type {ReactElement} from 'react';

import {callDevAction} from '../../fakes/callDevAction';
import type {ServerSettings} from '../../ServerSettings';
import {LAUNCHER_URL} from '../settings';
import {ActionButton, Section} from './controls';
import {usePolledAction} from './usePolledAction';

export function RenderSection(): ReactElement {
  const isRenderFailing =
    usePolledAction<ServerSettings>('getServerSettings')?.isRenderFailing;
  return (
    <Section title="Rendering">
      <ActionButton
        label={
          isRenderFailing ? 'Stop failing renders' : 'Force renders to fail'
        }
        onPress={() =>
          callDevAction(LAUNCHER_URL, 'setRenderFailure', {
            isRenderFailing: !isRenderFailing,
          })
        }
      />
    </Section>
  );
}
