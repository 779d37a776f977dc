import type {Capsule} from '@sotto/domain/capsules';
import type {ReactElement} from 'react';

import {EnvelopeScene} from '../../../components/features/capsules/EnvelopeScene';
import {
  Button,
  ErrorNotice,
  ErrorState,
  Skeleton,
} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useToday} from '../../../hooks/useToday';
import {ROUTES} from '../../../navigation/routes';
import {formatRelativeDate} from '../../../services/capsules/formatCapsule';
import {CapsuleFrame} from './CapsuleFrame';
import {Letter} from './Letter';
import {useOpening} from './useOpening';

export function ArrivedCapsule({capsule}: {capsule: Capsule}): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const {open, body, isEnvelopeVisible} = useOpening(capsule);

  if (isEnvelopeVisible) {
    return (
      <CapsuleFrame
        capsule={capsule}
        footer={
          <>
            <ErrorNotice message={open.errorMessage} />
            <Button
              label={isOnline ? 'Break the seal' : 'Reconnect to open'}
              isLoading={open.isPending}
              isDisabled={!isOnline || body !== null}
              onPress={() => open.run()}
            />
          </>
        }>
        <EnvelopeScene
          isOpen={body !== null}
          overline="A letter for you"
          title={capsule.title}
          message={`You sealed this ${formatRelativeDate(capsule.sealedOn, today)}. Open it when you’re ready.`}
        />
      </CapsuleFrame>
    );
  }
  if (body === null) {
    return (
      <CapsuleFrame capsule={capsule}>
        {open.errorMessage ? (
          <ErrorState message={open.errorMessage} onRetry={() => open.run()} />
        ) : (
          <Skeleton shape="text" />
        )}
      </CapsuleFrame>
    );
  }
  return (
    <CapsuleFrame capsule={capsule}>
      <Letter capsule={capsule} body={body} />
      <Button
        label="Write the next one"
        icon="feather"
        variant="outline"
        onPress={() =>
          navigation.navigate(ROUTES.CAPSULE_EDITOR, undefined, {pop: true})
        }
      />
    </CapsuleFrame>
  );
}
