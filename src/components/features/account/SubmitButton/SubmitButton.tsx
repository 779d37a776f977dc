import type {ComponentProps, ReactElement} from 'react';

import type {Action} from '../../../../hooks/useAction';
import {Button, ErrorNotice} from '../../../ui';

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
      <ErrorNotice message={action.errorMessage} />
      <Button
        {...buttonProps}
        isLoading={action.isPending}
        onPress={action.run}
      />
    </>
  );
}
