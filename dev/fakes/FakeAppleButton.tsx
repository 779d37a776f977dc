import type {ReactElement} from 'react';

import {Button} from '../../src/components/ui/Button';
import type {ProviderButtonProps} from '../../src/device/platformSignIn';

/** Has the size, colour and title of the system's button, which only iOS can draw. */
export function FakeAppleButton({onPress}: ProviderButtonProps): ReactElement {
  return <Button label="Continue with Apple" onPress={onPress} />;
}
