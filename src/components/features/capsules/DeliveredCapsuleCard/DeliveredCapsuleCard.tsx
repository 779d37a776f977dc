import type {ReactElement} from 'react';

import {useCapsules} from '../../../../hooks/capsules/useCapsules';
import {ArrivalCard} from '../ArrivalCard';

/** The latest capsule that has arrived and is unread. */
export function DeliveredCapsuleCard(): ReactElement | null {
  const capsule = useCapsules()
    .filter(({status}) => status === 'delivered')
    .at(-1);
  return capsule ? <ArrivalCard capsule={capsule} /> : null;
}
