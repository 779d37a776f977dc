import {createStackNavigator} from '@react-navigation/stack';
import type {LocalDate} from '@sotto/domain/schemas';
import type {ReactElement} from 'react';

import type {StoredDraft} from '../../../hooks/useStoredState';
import {useStackOptions} from '../../../navigation/stack';
import {AffirmationsStep} from './AffirmationsStep';
import {FocusStep} from './FocusStep';
import type {OnboardingDraft} from './onboardingDraft';

const Steps = createStackNavigator<{
  FocusStep: undefined;
  AffirmationsStep: undefined;
}>();

interface StepNavigatorProps {
  birthDate: LocalDate;
  storedDraft: StoredDraft<OnboardingDraft>;
}

/** The steps are routes, so Android's back button and the iOS back swipe move between them. */
export function StepNavigator({
  birthDate,
  storedDraft,
}: StepNavigatorProps): ReactElement {
  const {stackOptions} = useStackOptions();

  return (
    <Steps.Navigator screenOptions={stackOptions}>
      <Steps.Screen name="FocusStep">
        {({navigation}) => (
          <FocusStep
            storedDraft={storedDraft}
            onAccepted={() => navigation.navigate('AffirmationsStep')}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="AffirmationsStep">
        {({navigation}) => (
          <AffirmationsStep
            birthDate={birthDate}
            storedDraft={storedDraft}
            onBack={navigation.goBack}
          />
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
