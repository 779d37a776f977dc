import {type ReactElement, useState} from 'react';

import {Screen, ScreenHeader} from '../../../components/layout';
import {ConfirmSheet} from '../../../components/modals';
import {
  BenefitList,
  Button,
  EmptyState,
  Skeleton,
} from '../../../components/ui';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useToast} from '../../../hooks/useToast';
import {sessionsSlice} from '../../../store/sessions/sessionsSlice';
import {useAppDispatch} from '../../../store/typedHooks';
import {UsageCard} from './UsageCard';
import {useStorageUsage} from './useStorageUsage';

const DOWNLOAD_RULES = [
  {
    icon: 'download',
    text: 'Your own sessions download as soon as they’re ready.',
  },
  {
    icon: 'headphones',
    text: 'Anything else you play stays here, so it works offline.',
  },
  {icon: 'wind', text: 'Resets and one music track download by themselves.'},
] as const;

export function Downloads(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const {controller, downloads} = useAudioServices();
  const {showToast} = useToast();
  const usage = useStorageUsage();
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <ScreenHeader title="Downloads" onBack={navigation.goBack} />;

  const clearing = useAction(async () => {
    controller.stop();
    dispatch(sessionsSlice.actions.unsaveAllSessions());
    await downloads.removeAllDownloads();
    setIsConfirming(false);
    showToast('Downloads cleared');
  });

  const isEmpty = usage?.totalBytes === 0;
  return (
    <Screen
      gap="xl"
      header={header}
      footer={
        usage &&
        !isEmpty && (
          <Button
            label="Clear downloads"
            variant="outline"
            onPress={() => setIsConfirming(true)}
          />
        )
      }>
      {isEmpty ? (
        <EmptyState
          artwork={{modality: 'hypnosis', seed: 'downloads', scene: 'dunes'}}
          icon="download"
          title="Nothing downloaded"
          message="Play any session and it stays on this phone for offline listening."
        />
      ) : (
        <>
          {usage ? (
            <UsageCard usage={usage} />
          ) : (
            <Skeleton shape="card" rowCount={1} />
          )}
          <BenefitList benefits={DOWNLOAD_RULES} />
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Clear all downloads?"
        message="Your sessions stay in your account, and download again when you play them. Anything playing now will stop."
        confirmLabel="Clear all"
        isDestructive
        isLoading={clearing.isPending}
        error={clearing.errorMessage}
        onConfirm={() => clearing.run()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
