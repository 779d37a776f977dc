import type {Capsule} from '@sotto/domain/capsules';
import {type ReactElement, type ReactNode, useState} from 'react';

import {getCapsuleArtwork} from '../../../components/features/capsules/capsuleArtwork';
import {Screen, ScreenHeader} from '../../../components/layout';
import {ConfirmSheet} from '../../../components/modals';
import {IconButton} from '../../../components/ui';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useToast} from '../../../hooks/useToast';
import {deleteCapsule} from '../../../services/capsules/deleteCapsule';
import {capsulesSlice} from '../../../store/capsules/capsulesSlice';
import {useAppDispatch} from '../../../store/typedHooks';

interface CapsuleFrameProps {
  capsule: Capsule;
  footer?: ReactNode;
  children: ReactNode;
}

/** The artwork, the header and the delete action, which every status shares. */
export function CapsuleFrame({
  capsule,
  footer,
  children,
}: CapsuleFrameProps): ReactElement {
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useAction(async () => {
    await deleteCapsule(scope, capsule.id);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    dispatch(capsulesSlice.actions.removeCapsule(capsule.id));
    showToast('Letter deleted');
  });

  return (
    <Screen
      artwork={getCapsuleArtwork(capsule.id)}
      footer={footer}
      header={
        <ScreenHeader
          title="Time capsule"
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="trash"
              accessibilityLabel="Delete letter"
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      }>
      {children}
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Delete this letter?"
        message={
          capsule.status === 'opened'
            ? 'It will be gone for good.'
            : 'You haven’t read it yet, and it will be gone for good.'
        }
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isLoading={deletion.isPending}
        error={deletion.errorMessage}
        onConfirm={() => deletion.run()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
