import type {ReactElement} from 'react';

import {ACCOUNTS_DIRECTORY} from '../../../src/services/storage/accountPaths';
import {signInAsTestLogin} from '../../fakes/signInAsTestLogin';
import {TEST_LOGIN_LABELS} from '../../seed/testLoginLabels';
import {LAUNCHER_URL} from '../settings';
import {ActionButton, Section, type SectionProps} from './controls';

export function LoginSection({services}: SectionProps): ReactElement {
  async function clearDevice(): Promise<void> {
    await services.files.removePath(ACCOUNTS_DIRECTORY);
    localStorage.clear();
    window.parent.location.reload();
  }

  return (
    <Section title="Test logins">
      {Object.entries(TEST_LOGIN_LABELS).map(([loginName, label]) => (
        <ActionButton
          key={loginName}
          label={label}
          onPress={() =>
            signInAsTestLogin(LAUNCHER_URL, services.firebase.auth, loginName)
          }
        />
      ))}
      <ActionButton label="Fresh install" onPress={clearDevice} />
    </Section>
  );
}
