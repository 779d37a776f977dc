import type {ReactElement} from 'react';

import {AgeRefusal} from '../../../components/features/account/AgeRefusal';
import {SubmitButton} from '../../../components/features/account/SubmitButton';
import {useDeleteAccount} from '../../../hooks/account/useDeleteAccount';

export function RefusedAccount(): ReactElement {
  const deleteAccount = useDeleteAccount();
  return (
    <AgeRefusal>
      <SubmitButton label="Delete my account" action={deleteAccount} />
    </AgeRefusal>
  );
}
