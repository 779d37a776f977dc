import type {ReactElement} from 'react';

import {CrisisLines} from '../../../components/features/safety/CrisisLines';
import {
  SAFETY_ARTWORK,
  SafetyIntro,
} from '../../../components/features/safety/SafetyIntro';
import {Screen, ScreenHeader} from '../../../components/layout';
import {AppText} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/routes';

export function CrisisHelp({
  navigation,
}: ScreenProps<'CrisisHelp'>): ReactElement {
  return (
    <Screen
      artwork={SAFETY_ARTWORK}
      header={<ScreenHeader title="Crisis help" onBack={navigation.goBack} />}>
      <SafetyIntro
        icon="heart-handshake"
        title="You don’t have to hold this alone"
        body="If you’re thinking about hurting yourself, or it all feels like too much, someone will listen. You don’t need the right words to call."
      />
      <CrisisLines />
      <AppText variant="caption" color="textSecondary" align="center">
        Sotto is a personal-development tool. It isn’t a crisis service, and it
        can’t send help.
      </AppText>
    </Screen>
  );
}
