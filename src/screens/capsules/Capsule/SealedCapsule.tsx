import type {Capsule} from '@sotto/domain/capsules';
import {countDaysBetween} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {EnvelopeScene} from '../../../components/features/capsules/EnvelopeScene';
import {PermissionNotice} from '../../../components/features/reminders/PermissionNotice';
import {Row} from '../../../components/layout';
import {AppText, Card, ProgressBar} from '../../../components/ui';
import {useToday} from '../../../hooks/useToday';
import {
  formatDelivery,
  formatRelativeDate,
} from '../../../services/capsules/formatCapsule';
import {CapsuleFrame} from './CapsuleFrame';

export function SealedCapsule({capsule}: {capsule: Capsule}): ReactElement {
  const {title, sealedOn, deliverOn} = capsule;
  const today = useToday();
  const progress =
    countDaysBetween(sealedOn, today) / countDaysBetween(sealedOn, deliverOn);
  return (
    <CapsuleFrame capsule={capsule}>
      <EnvelopeScene
        isOpen={false}
        canOpen={false}
        overline="Still sealed"
        title={title}
        message={`Wherever you are, it opens on ${formatDelivery(deliverOn)}.`}
      />
      <Card>
        <Row gap="sm" justify="space-between" isWrapping>
          <AppText variant="caption" color="textSecondary">
            Sealed {formatRelativeDate(sealedOn, today)}
          </AppText>
          <AppText variant="labelSmall">
            Opens {formatRelativeDate(deliverOn, today)}
          </AppText>
        </Row>
        <ProgressBar
          progress={progress}
          accessibilityLabel="Time passed since sealing"
        />
      </Card>
      <PermissionNotice subject="capsule" />
    </CapsuleFrame>
  );
}
