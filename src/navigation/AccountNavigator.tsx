import type {ReactElement} from 'react';

import {Onboarding} from '../screens/auth/Onboarding';
import {Capsule} from '../screens/capsules/Capsule';
import {CapsuleEditor} from '../screens/capsules/CapsuleEditor';
import {Create} from '../screens/create/Create';
import {ScriptReview} from '../screens/create/ScriptReview';
import {SessionDetail} from '../screens/create/SessionDetail';
import {Guide} from '../screens/guide/Guide';
import {GuideHistory} from '../screens/guide/GuideHistory';
import {Reflection} from '../screens/journal/Reflection';
import {LibraryItem} from '../screens/library/LibraryItem';
import {Live} from '../screens/live/Live';
import {CreditHistory} from '../screens/membership/CreditHistory';
import {Membership} from '../screens/membership/Membership';
import {Paywall} from '../screens/membership/Paywall';
import {Player} from '../screens/player/Player';
import {AffirmPractice} from '../screens/program/AffirmPractice';
import {ProgramDay} from '../screens/program/ProgramDay';
import {ProgramStart} from '../screens/program/ProgramStart';
import {Reminders} from '../screens/reminders/Reminders';
import {Reset} from '../screens/reset/Reset';
import {CrisisHelp} from '../screens/safety/CrisisHelp';
import {Downloads} from '../screens/sessions/Downloads';
import {SessionScript} from '../screens/sessions/SessionScript';
import {Affirmations} from '../screens/settings/Affirmations';
import {DeleteAccount} from '../screens/settings/DeleteAccount';
import {Focus} from '../screens/settings/Focus';
import {Legal} from '../screens/settings/Legal';
import {Settings} from '../screens/settings/Settings';
import {VoiceClone} from '../screens/voiceClone/VoiceClone';
import {ROUTES} from './routes';
import {Stack, useStackOptions} from './stack';
import {TabNavigator} from './TabNavigator';

export function AccountNavigator({
  hasProfile,
}: {
  hasProfile: boolean;
}): ReactElement {
  const {stackOptions, slideUpOptions} = useStackOptions();

  return (
    <Stack.Navigator
      initialRouteName={hasProfile ? ROUTES.TABS : ROUTES.ONBOARDING}
      screenOptions={stackOptions}>
      <Stack.Screen name={ROUTES.ONBOARDING} component={Onboarding} />
      <Stack.Screen name={ROUTES.LEGAL} component={Legal} />
      <Stack.Screen name={ROUTES.CRISIS_HELP} component={CrisisHelp} />
      {hasProfile && (
        <>
          <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
          <Stack.Screen name={ROUTES.MEMBERSHIP} component={Membership} />
          <Stack.Screen
            name={ROUTES.CREDIT_HISTORY}
            component={CreditHistory}
          />
          <Stack.Screen name={ROUTES.SCRIPT_REVIEW} component={ScriptReview} />
          <Stack.Screen
            name={ROUTES.SESSION_DETAIL}
            component={SessionDetail}
          />
          <Stack.Screen
            name={ROUTES.SESSION_SCRIPT}
            component={SessionScript}
          />
          <Stack.Screen name={ROUTES.DOWNLOADS} component={Downloads} />
          <Stack.Screen name={ROUTES.GUIDE} component={Guide} />
          <Stack.Screen name={ROUTES.GUIDE_HISTORY} component={GuideHistory} />
          <Stack.Screen name={ROUTES.LIBRARY_ITEM} component={LibraryItem} />
          <Stack.Screen name={ROUTES.LIVE} component={Live} />
          <Stack.Screen name={ROUTES.PROGRAM_START} component={ProgramStart} />
          <Stack.Screen name={ROUTES.PROGRAM_DAY} component={ProgramDay} />
          <Stack.Screen
            name={ROUTES.AFFIRM_PRACTICE}
            component={AffirmPractice}
          />
          <Stack.Screen name={ROUTES.REFLECTION} component={Reflection} />
          <Stack.Screen
            name={ROUTES.CAPSULE_EDITOR}
            component={CapsuleEditor}
          />
          <Stack.Screen name={ROUTES.CAPSULE} component={Capsule} />
          <Stack.Screen name={ROUTES.REMINDERS} component={Reminders} />
          <Stack.Screen name={ROUTES.VOICE_CLONE} component={VoiceClone} />
          <Stack.Screen name={ROUTES.SETTINGS} component={Settings} />
          <Stack.Screen name={ROUTES.FOCUS} component={Focus} />
          <Stack.Screen name={ROUTES.AFFIRMATIONS} component={Affirmations} />
          <Stack.Screen
            name={ROUTES.DELETE_ACCOUNT}
            component={DeleteAccount}
          />
          <Stack.Group screenOptions={slideUpOptions}>
            <Stack.Screen name={ROUTES.PAYWALL} component={Paywall} />
            <Stack.Screen name={ROUTES.CREATE} component={Create} />
            <Stack.Screen name={ROUTES.PLAYER} component={Player} />
            <Stack.Screen name={ROUTES.RESET} component={Reset} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
