import {canWriteJournal} from '@sotto/domain/practice';
import {MINUTE_MS} from '@sotto/domain/time';
import moment from 'moment-timezone';
import type {ReactElement} from 'react';

import {DeliveredCapsuleCard} from '../../../components/features/capsules/DeliveredCapsuleCard';
import {NextLiveCard} from '../../../components/features/live/NextLiveCard';
import {CreditBadge} from '../../../components/features/membership/CreditBadge';
import {MembershipNotice} from '../../../components/features/membership/MembershipNotice';
import {TrialReminderPrompt} from '../../../components/features/reminders/TrialReminderPrompt';
import {Row, Screen, TabHeader} from '../../../components/layout';
import {IconButton} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useProfile} from '../../../hooks/account/useProfile';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useNow} from '../../../hooks/useNow';
import {ROUTES} from '../../../navigation/routes';
import {EveningReflection} from './EveningReflection';
import {getGreeting} from './getGreeting';
import {ResetCard} from './ResetCard';
import {Shortcuts} from './Shortcuts';
import {StreakBadge} from './StreakBadge';
import {styles} from './styles';
import {TodayCard} from './TodayCard';

export function Home(): ReactElement {
  const navigation = useAppNavigation();
  const {status, hasAccess} = useMembership();
  const canReflect = canWriteJournal(status);
  const localHour = moment.tz(useNow(MINUTE_MS), useProfile().timezone).hour();
  return (
    <Screen
      isTab
      gap="md"
      contentStyle={styles.content}
      header={
        <TabHeader
          title={getGreeting(localHour)}
          trailing={
            <IconButton
              icon="settings"
              accessibilityLabel="Settings"
              onPress={() => navigation.navigate(ROUTES.SETTINGS)}
            />
          }
        />
      }>
      <Row gap="sm" isWrapping style={styles.badges}>
        <CreditBadge />
        {/* The streak loads later. In first position it would move the credits under a finger. */}
        {canReflect && <StreakBadge />}
      </Row>
      <MembershipNotice />
      <DeliveredCapsuleCard />
      {hasAccess ? <TodayCard /> : <ResetCard />}
      <Shortcuts />
      <NextLiveCard />
      <TrialReminderPrompt />
      {canReflect && <EveningReflection />}
    </Screen>
  );
}
