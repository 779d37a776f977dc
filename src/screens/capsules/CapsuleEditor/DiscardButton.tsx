import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../../components/modals';
import {IconButton} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

export function DiscardButton({onDiscard}: {onDiscard(): void}): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    onDiscard();
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash"
        accessibilityLabel="Discard draft"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Discard this draft?"
        message="What you’ve written will be removed from this phone."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
