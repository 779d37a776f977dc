import type {Capsule} from '@sotto/domain/capsules';
import type {ReactElement} from 'react';

import {getCapsuleArtwork} from '../../../components/features/capsules/capsuleArtwork';
import {EnvelopeScene} from '../../../components/features/capsules/EnvelopeScene';
import {PermissionNotice} from '../../../components/features/reminders/PermissionNotice';
import {Screen} from '../../../components/layout';
import {Button} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {formatDelivery} from '../../../services/capsules/formatCapsule';

export function SealingComplete({capsule}: {capsule: Capsule}): ReactElement {
  const navigation = useAppNavigation();
  const showList = (): void =>
    navigation.popTo(ROUTES.TABS, {
      screen: ROUTES.JOURNAL,
      params: {section: 'capsules'},
    });
  return (
    <Screen
      artwork={getCapsuleArtwork(capsule.id)}
      footer={<Button label="Done" onPress={showList} />}>
      <EnvelopeScene
        isInitiallyOpen
        isOpen={false}
        overline="Sealed and on its way"
        title={capsule.title}
        message={`See you on ${formatDelivery(capsule.deliverOn)}.`}
      />
      <PermissionNotice subject="capsule" />
    </Screen>
  );
}
