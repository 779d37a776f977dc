import type {ReactElement} from 'react';

import {Button, Notice} from '../../../components/ui';
import {useOpenSettings} from '../../../hooks/useOpenSettings';

/** Takes the place of a step's controls. */
export function MicrophoneDenied(): ReactElement {
  const openSettings = useOpenSettings();
  return (
    <>
      <Notice
        icon="mic-off"
        message="The microphone is off for Sotto. Allow it in your phone’s settings to record."
      />
      <Button label="Open settings" icon="settings" onPress={openSettings} />
    </>
  );
}
