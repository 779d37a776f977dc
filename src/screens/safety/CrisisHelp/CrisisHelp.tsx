import type {HelpTopic} from '@sotto/content/crisis';
import type {ReactElement} from 'react';

import {StatusHero} from '../../../components/features/app/StatusHero';
import {CrisisLines} from '../../../components/features/safety/CrisisLines';
import {SAFETY_ARTWORK} from '../../../components/features/safety/safetyArtwork';
import {Screen, ScreenHeader} from '../../../components/layout';
import {AppText, Icon, ListGroup, ListRow} from '../../../components/ui';
import {ROUTES, type ScreenProps} from '../../../navigation/routes';
import {sizes} from '../../../theme';

const INTRODUCTIONS: Record<HelpTopic, {title: string; message: string}> = {
  crisis: {
    title: 'You don’t have to hold this alone',
    message:
      'If you’re thinking about hurting yourself, or it all feels like too much, someone will listen. You don’t need the right words to call.',
  },
  abuse: {
    title: 'You deserve to feel safe',
    message:
      'An advocate will listen in confidence and won’t push you into any decision. If someone checks this phone, call from another one.',
  },
};

export function CrisisHelp({
  navigation,
  route,
}: ScreenProps<'CrisisHelp'>): ReactElement {
  const topic = route.params?.topic ?? 'crisis';
  return (
    <Screen
      artwork={SAFETY_ARTWORK}
      header={<ScreenHeader title="Crisis help" onBack={navigation.goBack} />}>
      <StatusHero size="small" {...INTRODUCTIONS[topic]}>
        <Icon name="heart-handshake" size={sizes.iconExtraLarge} />
      </StatusHero>
      <CrisisLines topic={topic} />
      {topic === 'crisis' && (
        <ListGroup>
          <ListRow
            icon="shield-check"
            title="Is someone hurting you?"
            subtitle="Domestic abuse helplines"
            onPress={() =>
              navigation.push(ROUTES.CRISIS_HELP, {topic: 'abuse'})
            }
          />
        </ListGroup>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        Sotto is a personal-development tool. It isn’t a crisis service, and it
        can’t send help.
      </AppText>
    </Screen>
  );
}
