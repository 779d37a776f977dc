import type {ReactElement} from 'react';

import {AppText, Button} from '../../../ui';

/** Replaces the main button of a form whose draft is stored on the device, while it is offline. */
export function ReconnectButton({label}: {label: string}): ReactElement {
  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        Everything here is saved on this phone.
      </AppText>
      <Button label={label} icon="cloud-off" isDisabled />
    </>
  );
}
