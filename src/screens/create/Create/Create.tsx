import {type ReactElement, useRef} from 'react';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';

import {CreditBadge} from '../../../components/features/membership/CreditBadge';
import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {SafetyModal} from '../../../components/features/safety/SafetyModal';
import {Screen, ScreenHeader} from '../../../components/layout';
import {
  AppText,
  Skeleton,
  StepProgress,
  useAnnouncement,
} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import type {ScreenProps} from '../../../navigation/routes';
import {getSafetyResult} from '../../../services/safety/getSafetyResult';
import {CreateFooter} from './CreateFooter';
import {IntentionStep} from './IntentionStep';
import {ModalityStep} from './ModalityStep';
import {SoundStep} from './SoundStep';
import {STEPS, useCreate} from './useCreate';

const STEP_TITLES = {
  modality: 'What kind of session today?',
  intention: 'What do you want to change?',
  sound: 'Make it yours',
};

export function Create({
  navigation,
  route,
}: ScreenProps<'Create'>): ReactElement {
  const {hasAccess} = useMembership();
  const state = useCreate(route.params?.modality);
  const {step, form, check, settings, generation} = state;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useAnnouncement(hasAccess ? STEP_TITLES[step] : null);

  function editIntention(): void {
    check.dismissSafetyPrompt();
    generation.clearError();
    state.setStep('intention');
  }

  const titleBar = (
    <ScreenHeader
      title="Create"
      backVariant={step === 'modality' ? 'close' : 'back'}
      trailing={hasAccess && <CreditBadge isCompact />}
      onBack={navigation.goBack}
    />
  );
  if (!hasAccess) {
    return (
      <Screen header={titleBar}>
        <MembershipLock feature="create" />
      </Screen>
    );
  }

  const header = (
    <>
      {titleBar}
      <StepProgress
        stepNumber={STEPS.indexOf(step) + 1}
        stepCount={STEPS.length}
      />
    </>
  );
  return (
    // The key starts each step at the top.
    <Screen
      key={step}
      header={header}
      footer={<CreateFooter {...state} />}
      scrollRef={scrollRef}
      gap="gutter">
      <AppText variant="title">{STEP_TITLES[step]}</AppText>
      {step === 'modality' &&
        (form.isLoaded ? (
          <ModalityStep form={form} />
        ) : (
          <Skeleton shape="grid" />
        ))}
      {step === 'intention' && (
        <IntentionStep
          {...state}
          onAnalysisShown={() =>
            scrollRef.current?.scrollToEnd({animated: !isMotionReduced})
          }
        />
      )}
      {step === 'sound' && settings && (
        <SoundStep form={form} settings={settings} />
      )}
      <SafetyModal
        result={check.safetyResult ?? getSafetyResult(generation.error)}
        onEdit={editIntention}
        onContinue={check.confirmSafetyPrompt}
      />
    </Screen>
  );
}
