import {MINUTE_MS} from '@sotto/domain/time';
import moment from 'moment-timezone';
import type {ReactElement} from 'react';
import {CreditBadge} from '../../../components/features/membership/CreditBadge';
import {MembershipNotice} from '../../../components/features/membership/MembershipNotice';
import {Row, Screen, TabHeader} from '../../../components/layout';
import {IconButton} from '../../../components/ui';
import {useProfile} from '../../../hooks/account/useProfile';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useNow} from '../../../hooks/useNow';
import {ROUTES} from '../../../navigation/routes';
import {getGreeting} from './getGreeting';
import {Shortcuts} from './Shortcuts';

export function Home(): ReactElement {
  const navigation = useAppNavigation();
  const localHour = moment.tz(useNow(MINUTE_MS), useProfile().timezone).hour();
  return (
    <Screen
      isTab
      gap="md"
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
      <Row gap="sm" isWrapping>
        <CreditBadge />
      </Row>
      <MembershipNotice />
      <Shortcuts />
    </Screen>
  );
}
