import type {ReactElement} from 'react';

import {StatusHero} from '../../../components/features/app/StatusHero';
import {CrisisLines} from '../../../components/features/safety/CrisisLines';
import {SAFETY_ARTWORK} from '../../../components/features/safety/safetyArtwork';
import {Screen, ScreenHeader} from '../../../components/layout';
import {AppText, Icon} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/routes';
import {sizes} from '../../../theme';

export function CrisisHelp({
  navigation,
}: ScreenProps<'CrisisHelp'>): ReactElement {
  return (
    <Screen
      artwork={SAFETY_ARTWORK}
      header={<ScreenHeader title="Crisis help" onBack={navigation.goBack} />}>
      <StatusHero
        size="small"
        title="You don’t have to hold this alone"
        message="If you’re thinking about hurting yourself, or it all feels like too much, someone will listen. You don’t need the right words to call.">
        <Icon name="heart-handshake" size={sizes.iconExtraLarge} />
      </StatusHero>
      <CrisisLines />
      <AppText variant="caption" color="textSecondary" align="center">
        Sotto is a personal-development tool. It isn’t a crisis service, and it
        can’t send help.
      </AppText>
    </Screen>
  );
}
