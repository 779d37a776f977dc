import type {LocalDate} from '@sotto/domain/schemas';
import type {ReactElement} from 'react';

import {ConfirmSheet} from '../../../components/modals';
import {type Benefit, BenefitList} from '../../../components/ui';
import type {PermissionStatus} from '../../../device/permissions';
import {useNotificationPermission} from '../../../hooks/reminders/useNotificationPermission';
import type {Action} from '../../../hooks/useAction';
import {formatDelivery} from '../../../services/capsules/formatCapsule';

const ENCRYPTION_NOTE: Benefit = {
  icon: 'shield-check',
  text: 'It’s stored encrypted, and opens on a new phone too.',
};

const ARRIVAL_NOTES: Record<PermissionStatus, Benefit> = {
  granted: {icon: 'bell', text: 'You’ll get a notification that morning.'},
  undetermined: {
    icon: 'bell',
    text: 'Allow notifications, and we’ll tell you when it arrives.',
  },
  denied: {
    icon: 'bell-off',
    text: 'Notifications are off, so it will appear on Home.',
  },
};

interface SealSheetProps {
  isVisible: boolean;
  deliverOn: LocalDate;
  seal: Action;
  onClose(): void;
}

export function SealSheet({
  isVisible,
  deliverOn,
  seal,
  onClose,
}: SealSheetProps): ReactElement {
  const {status} = useNotificationPermission();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Seal this letter?"
      message={`You won’t be able to change it, or to read it before ${formatDelivery(deliverOn)}.`}
      confirmLabel="Seal it"
      cancelLabel="Keep writing"
      isLoading={seal.isPending}
      error={seal.errorMessage}
      onConfirm={() => seal.run()}
      onClose={onClose}>
      <BenefitList
        benefits={[ENCRYPTION_NOTE, ARRIVAL_NOTES[status ?? 'undetermined']]}
      />
    </ConfirmSheet>
  );
}
