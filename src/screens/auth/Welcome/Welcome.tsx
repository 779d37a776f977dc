import type {ReactElement} from 'react';

import {useSignOutCleanup} from '../../../hooks/account/useSignOutCleanup';
import {WelcomeGate} from './WelcomeGate';

/** Mounts on every sign-out. The age gate waits for the cleanup, or it would read the last user's birth date. */
export function Welcome(): ReactElement | null {
  const isCleanupSettled = useSignOutCleanup();
  return isCleanupSettled ? <WelcomeGate /> : null;
}
