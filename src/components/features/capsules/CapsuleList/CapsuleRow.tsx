import type {Capsule} from '@sotto/domain/capsules';
import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useToday} from '../../../../hooks/useToday';
import {ROUTES} from '../../../../navigation/routes';
import {formatRelativeDate} from '../../../../services/capsules/formatCapsule';
import {formatDate} from '../../../../services/format/formatDate';
import {MediaRow} from '../../../ui';
import {ArrivalCard} from '../ArrivalCard';
import {getCapsuleArtwork} from '../capsuleArtwork';

export function CapsuleRow({capsule}: {capsule: Capsule}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const {id, title, status, sealedOn, deliverOn} = capsule;
  if (status === 'delivered') {
    return <ArrivalCard capsule={capsule} />;
  }
  const captions =
    status === 'sealed'
      ? {
          overline: `Opens ${formatRelativeDate(deliverOn, today)}`,
          subtitle: formatDate(deliverOn),
        }
      : {subtitle: `Written ${formatDate(sealedOn)}`};
  return (
    <MediaRow
      {...captions}
      isCard
      hasChevron
      artwork={getCapsuleArtwork(id)}
      title={title}
      onPress={() => navigation.navigate(ROUTES.CAPSULE, {capsuleId: id})}
    />
  );
}
