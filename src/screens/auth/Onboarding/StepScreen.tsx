import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';

import {SignOutSheet} from '../../../components/features/account/SignOutSheet';
import {Screen, ScreenHeader} from '../../../components/layout';
import {type ArtworkSource, Button, StepProgress} from '../../../components/ui';

const STEP_COUNT = 2;
const ARTWORK: ArtworkSource = {
  modality: 'subliminal',
  seed: 'onboarding',
  scene: 'ridges',
  showDisc: false,
};

interface StepScreenProps extends PropsWithChildren {
  stepNumber?: number;
  footer?: ReactNode;
  onBack?: () => void;
}

export function StepScreen({
  stepNumber,
  footer,
  onBack,
  children,
}: StepScreenProps): ReactElement {
  const [isSigningOut, setIsSigningOut] = useState(false);
  const header = (
    <>
      <ScreenHeader
        onBack={onBack}
        trailing={
          <Button
            label="Sign out"
            variant="tonal"
            isSmall
            onPress={() => setIsSigningOut(true)}
          />
        }
      />
      {stepNumber !== undefined && (
        <StepProgress stepNumber={stepNumber} stepCount={STEP_COUNT} />
      )}
    </>
  );
  return (
    <Screen artwork={ARTWORK} gap="gutter" header={header} footer={footer}>
      {children}
      <SignOutSheet
        isVisible={isSigningOut}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}
