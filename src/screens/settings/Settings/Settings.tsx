import {DISCLAIMER} from '@sotto/content/legal';
import type {ReactElement} from 'react';

import {Screen, ScreenHeader, Stack} from '../../../components/layout';
import {AppText, Logo} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {sizes} from '../../../theme';
import {AccountSection} from './AccountSection';
import {HelpSection} from './HelpSection';
import {MembershipSection} from './MembershipSection';
import {PracticeSection} from './PracticeSection';

export function Settings(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      gap="xl"
      header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <MembershipSection />
      <PracticeSection />
      <HelpSection />
      <AccountSection />
      <Stack align="center" gap="sm">
        <Logo size={sizes.iconLarge} />
        <AppText variant="caption" color="textSecondary" align="center">
          {DISCLAIMER}
        </AppText>
      </Stack>
    </Screen>
  );
}
