import {useScrim} from '../../../components/features/app/useScrim';
import type {EntitlementStatus} from '@sotto/domain/entitlement';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MembershipBenefits} from '../../../components/features/membership/MembershipBenefits';
import {Row, Screen, Stack} from '../../../components/layout';
import {
  AppText,
  type ArtworkSource,
  Button,
  IconButton,
} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {PurchaseControls} from './PurchaseControls';
import {RenewalTerms} from './RenewalTerms';
import {styles} from './styles';
import {usePaywall} from './usePaywall';

const ARTWORK: ArtworkSource = {
  modality: 'eft',
  seed: 'paywall',
  scene: 'ridges',
};

function getTitle(status: EntitlementStatus, hasTrialGrant: boolean): string {
  if (hasTrialGrant) {
    return 'Seven days, on us';
  }
  return status === 'expired' ? 'Welcome back' : 'Open all of Sotto';
}

export function Paywall(): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {product, purchase, restore, isUnconfirmed} = usePaywall();
  const {scrim, onSkyLayout} = useScrim();
  const {status} = useMembership();
  // An account gets one trial grant, even when the store offers it another trial.
  const hasTrialGrant =
    status !== 'expired' && product.data?.hasFreeTrial !== false;

  return (
    <Screen
      artwork={{...ARTWORK, showDisc: scrim === 'hero'}}
      scrim={scrim}
      gap="none"
      header={
        <Row justify="space-between">
          <IconButton
            icon="x"
            accessibilityLabel="Skip"
            onPress={navigation.goBack}
          />
          <Button
            label="Restore"
            variant="tonal"
            isSmall
            isLoading={restore.isPending}
            isDisabled={!isOnline || purchase.isPending}
            onPress={restore.run}
          />
        </Row>
      }>
      <View style={styles.sky} onLayout={onSkyLayout} />
      <Stack gap="lg" style={styles.offer}>
        <AppText variant="title">{getTitle(status, hasTrialGrant)}</AppText>
        <MembershipBenefits hasTrialGrant={hasTrialGrant} />
      </Stack>
      <Stack gap="md">
        <PurchaseControls
          product={product}
          purchase={purchase}
          isUnconfirmed={isUnconfirmed}
          isDisabled={restore.isPending}
        />
        <RenewalTerms product={product.data} />
      </Stack>
    </Screen>
  );
}
