import {type ReactElement, useEffect} from 'react';

import {useAgeGate} from '../../../hooks/account/useAgeGate';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useStoredState} from '../../../hooks/useStoredState';
import {ROUTES} from '../../../navigation/routes';
import {ignoreFailure} from '../../../services/errors/ignoreFailure';
import {getAccountKey} from '../../../services/storage/accountPaths';
import {useAppSelector} from '../../../store/typedHooks';
import {BirthDateStep} from './BirthDateStep';
import {EMPTY_DRAFT, onboardingDraftSchema} from './onboardingDraft';
import {RefusedAccount} from './RefusedAccount';
import {StepNavigator} from './StepNavigator';

export function Onboarding(): ReactElement | null {
  const navigation = useAppNavigation();
  const {uid, storage} = useAccountScope();
  const hasProfile = useAppSelector(state => Boolean(state.account.profile));
  const ageGate = useAgeGate();
  const draftKey = getAccountKey(uid, 'onboarding');
  const storedDraft = useStoredState(
    draftKey,
    onboardingDraftSchema,
    EMPTY_DRAFT,
  );

  useEffect(() => {
    if (hasProfile) {
      // Only the stored copy goes, so the text stays on screen during the transition.
      storage.removeItem(draftKey).catch(ignoreFailure);
      navigation.reset({
        index: 1,
        routes: [{name: ROUTES.TABS}, {name: ROUTES.PAYWALL}],
      });
    }
  }, [hasProfile, navigation, storage, draftKey]);

  if (!ageGate.isLoaded || !storedDraft.isLoaded) {
    return null;
  }
  if (ageGate.isRefused) {
    return <RefusedAccount />;
  }
  if (ageGate.birthDate === null) {
    return <BirthDateStep ageGate={ageGate} />;
  }
  return (
    <StepNavigator birthDate={ageGate.birthDate} storedDraft={storedDraft} />
  );
}
