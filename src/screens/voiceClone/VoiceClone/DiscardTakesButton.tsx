import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../../components/modals';
import {IconButton} from '../../../components/ui';
import {useAction} from '../../../hooks/useAction';

export function DiscardTakesButton({
  onDiscard,
}: {
  onDiscard: () => Promise<void>;
}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const discard = useAction(onDiscard);
  return (
    <>
      <IconButton
        icon="trash"
        accessibilityLabel="Discard recordings"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Discard these recordings?"
        message="All three are removed from this phone. You can record them again whenever you like."
        confirmLabel="Discard"
        isDestructive
        error={discard.errorMessage}
        onConfirm={() => discard.run()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
