import type {ComponentProps, ReactElement} from 'react';

import type {Action} from '../../../../hooks/useAction';
import {Button, Notice} from '../../../ui';

interface SubmitButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'isDisabled'
> {
  action: Action;
}

/** A form's main button, under the reason why it last failed. */
export function SubmitButton({
  action,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  return (
    <>
      {action.errorMessage !== null && (
        <Notice variant="error" message={action.errorMessage} />
      )}
      <Button
        {...buttonProps}
        isLoading={action.isPending}
        onPress={action.run}
      />
    </>
  );
}
