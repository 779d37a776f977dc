import type {ReactElement} from 'react';

import {AgeRefusal} from '../../../components/features/account/AgeRefusal';
import {SubmitButton} from '../../../components/features/account/SubmitButton';
import {useToast} from '../../../components/ui';
import {useDeleteAccount} from '../../../hooks/account/useDeleteAccount';

export function RefusedAccount(): ReactElement {
  const deleteAccount = useDeleteAccount(useToast().showToast);
  return (
    <AgeRefusal>
      <SubmitButton label="Delete my account" action={deleteAccount} />
    </AgeRefusal>
  );
}
