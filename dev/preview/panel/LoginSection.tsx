import {signInWithCustomToken} from 'firebase/auth';
import type {ReactElement} from 'react';

import {callDevAction} from '../../fakes/callDevAction';
import {TEST_LOGIN_LABELS} from '../../seed/testLoginLabels';
import {LAUNCHER_URL} from '../settings';
import {ActionButton, Section, type SectionProps} from './controls';

export function LoginSection({services}: SectionProps): ReactElement {
  async function signInAs(loginName: string): Promise<void> {
    const token = await callDevAction<string>(
      LAUNCHER_URL,
      'createLoginToken',
      {loginName},
    );
    await signInWithCustomToken(services.firebase.auth, token);
  }

  async function clearDevice(): Promise<void> {
    localStorage.clear();
    window.parent.location.reload();
  }

  return (
    <Section title="Test logins">
      {Object.entries(TEST_LOGIN_LABELS).map(([loginName, label]) => (
        <ActionButton
          key={loginName}
          label={label}
          onPress={() => signInAs(loginName)}
        />
      ))}
      <ActionButton label="Fresh install" onPress={clearDevice} />
    </Section>
  );
}
