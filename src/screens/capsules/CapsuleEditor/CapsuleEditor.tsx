import {canWriteJournal} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {WRITING_ARTWORK} from '../../../components/features/capsules/capsuleArtwork';
import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {Screen, ScreenHeader} from '../../../components/layout';
import {Skeleton} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import type {ScreenProps} from '../../../navigation/routes';
import {CapsuleForm} from './CapsuleForm';
import {SealingComplete} from './SealingComplete';
import {useCapsuleDraft} from './useCapsuleDraft';
import {useSealing} from './useSealing';

export function CapsuleEditor({
  navigation,
}: ScreenProps<'CapsuleEditor'>): ReactElement {
  const {status} = useMembership();
  const form = useCapsuleDraft();
  const {seal, sealedCapsule} = useSealing(form);
  const header = (
    <ScreenHeader title="Time capsule" onBack={navigation.goBack} />
  );

  if (!canWriteJournal(status)) {
    return (
      <Screen header={header}>
        <MembershipLock feature="capsules" />
      </Screen>
    );
  }
  if (sealedCapsule) {
    return <SealingComplete capsule={sealedCapsule} />;
  }
  if (!form.isLoaded) {
    return (
      <Screen artwork={WRITING_ARTWORK} header={header}>
        <Skeleton shape="text" />
      </Screen>
    );
  }
  return <CapsuleForm form={form} seal={seal} />;
}
