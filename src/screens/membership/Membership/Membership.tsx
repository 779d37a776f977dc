import {MESSAGES_PER_CREDIT, MINUTES_PER_CREDIT} from '@sotto/domain/credits';
import type {EntitlementStatus} from '@sotto/domain/entitlement';
import type {ReactElement} from 'react';

import {BalanceCard} from '../../../components/features/membership/BalanceCard';
import {MembershipActions} from '../../../components/features/membership/MembershipActions';
import {MembershipBenefits} from '../../../components/features/membership/MembershipBenefits';
import {Screen, ScreenHeader} from '../../../components/layout';
import {
  AppText,
  type ArtworkSource,
  Button,
  Card,
  CoverCard,
  ListGroup,
  ListRow,
  Notice,
} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useMembershipSummary} from '../../../hooks/membership/useMembershipSummary';
import {useOpenSubscriptionPage} from '../../../hooks/membership/useOpenSubscriptionPage';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';

const ARTWORKS: Record<EntitlementStatus, ArtworkSource> = {
  none: {modality: 'meditation', seed: 'limited', scene: 'pines'},
  trial: {modality: 'eft', seed: 'trial', scene: 'ridges'},
  active: {modality: 'subliminal', seed: 'member', scene: 'aurora'},
  grace: {modality: 'eft', seed: 'grace', scene: 'dunes'},
  expired: {modality: 'hypnosis', seed: 'expired', scene: 'lake'},
};

export function Membership(): ReactElement {
  const navigation = useAppNavigation();
  const {status, hasAccess} = useMembership();
  const {title, subtitle} = useMembershipSummary();
  const openSubscriptionPage = useOpenSubscriptionPage();

  return (
    <Screen
      header={<ScreenHeader title="Membership" onBack={navigation.goBack} />}
      footer={
        !hasAccess && (
          <Button
            label={status === 'expired' ? 'Renew membership' : 'See membership'}
            onPress={() => navigation.navigate(ROUTES.PAYWALL)}
          />
        )
      }>
      <CoverCard artwork={ARTWORKS[status]} title={title} subtitle={subtitle} />
      {status === 'grace' && (
        <Notice
          variant="error"
          icon="credit-card"
          message="The store couldn’t take your last payment. Update your payment method to stay a member."
          action={{label: 'Update payment', onPress: openSubscriptionPage}}
        />
      )}
      <BalanceCard />
      <MembershipActions />
      {!hasAccess && (
        <Card padding="gutter" gap="lg">
          <AppText variant="subheading">What membership adds</AppText>
          <MembershipBenefits />
        </Card>
      )}
      <ListGroup
        title="What one credit buys"
        footnote="Unused credits carry over. Writing and editing a script is free, and a session that fails is refunded.">
        <ListRow
          icon="audio-lines"
          title="Sessions"
          value={`${MINUTES_PER_CREDIT} minutes`}
        />
        <ListRow
          icon="message-circle"
          title="Guide"
          value={`${MESSAGES_PER_CREDIT} messages`}
        />
      </ListGroup>
    </Screen>
  );
}
