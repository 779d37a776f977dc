import {DISCLAIMER} from '@sotto/content/legal';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AgeRefusal} from '../../../components/features/account/AgeRefusal';
import {BirthDateForm} from '../../../components/features/account/BirthDateForm';
import {useScrim} from '../../../components/features/app/useScrim';
import {Screen, Stack} from '../../../components/layout';
import {
  AppText,
  type ArtworkSource,
  BreathingRing,
  Logo,
} from '../../../components/ui';
import {useAgeGate} from '../../../hooks/account/useAgeGate';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {sizes} from '../../../theme';
import {styles} from './styles';

const ARTWORK: ArtworkSource = {
  modality: 'meditation',
  seed: 'welcome',
  scene: 'ridges',
  showDisc: false,
};

export function WelcomeGate(): ReactElement | null {
  const navigation = useAppNavigation();
  const ageGate = useAgeGate();
  const {scrim, onSkyLayout} = useScrim();
  if (!ageGate.isLoaded) {
    return null;
  }
  if (ageGate.isRefused) {
    return <AgeRefusal />;
  }
  return (
    <Screen artwork={ARTWORK} scrim={scrim}>
      <View style={styles.sky} onLayout={onSkyLayout}>
        <View style={styles.spaceAboveRing} />
        <BreathingRing size={sizes.ring}>
          <Logo />
        </BreathingRing>
        <View style={styles.spaceBelowRing} />
      </View>
      <Stack gap="xs" style={styles.name}>
        <AppText role="heading" variant="display" align="center">
          Sotto
        </AppText>
        <AppText variant="spoken" align="center" style={styles.tagline}>
          Sessions written from your own words.
        </AppText>
      </Stack>
      <BirthDateForm
        ageGate={ageGate}
        onAccepted={() => navigation.navigate(ROUTES.SIGN_IN)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {DISCLAIMER}
      </AppText>
    </Screen>
  );
}
