import type {Capsule} from '@sotto/domain/capsules';
import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useToday} from '../../../../hooks/useToday';
import {ROUTES} from '../../../../navigation/routes';
import {formatRelativeDate} from '../../../../services/capsules/formatCapsule';
import {IconButton, MediaRow} from '../../../ui';
import {getCapsuleArtwork} from '../capsuleArtwork';

export function ArrivalCard({capsule}: {capsule: Capsule}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const showCapsule = (): void =>
    navigation.navigate(ROUTES.CAPSULE, {capsuleId: capsule.id});
  return (
    <MediaRow
      isCard
      artwork={getCapsuleArtwork(capsule.id)}
      overline="A letter for you"
      title={capsule.title}
      subtitle={`Sealed ${formatRelativeDate(capsule.sealedOn, today)}`}
      onPress={showCapsule}
      trailing={
        <IconButton
          icon="mail"
          variant="primary"
          accessibilityLabel={`Open ${capsule.title}`}
          onPress={showCapsule}
        />
      }
    />
  );
}
