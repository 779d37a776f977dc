import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {LoadedSession} from '../../../components/features/create/SessionLoader';
import {CreditBadge} from '../../../components/features/membership/CreditBadge';
import {MiniPlayer} from '../../../components/features/player/MiniPlayer';
import {Screen, ScreenHeader, Stack} from '../../../components/layout';
import {AppText, useAnnouncement} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {formatSessionSettings} from '../../../services/create/formatSession';
import {describeStatus} from './describeStatus';
import {SessionActions} from './SessionActions';
import {StatusRing} from './StatusRing';
import {styles} from './styles';

export function SessionOverview(loadedSession: LoadedSession): ReactElement {
  const {session} = loadedSession;
  const navigation = useAppNavigation();
  const {headline, detail} = describeStatus(session);
  useAnnouncement(`${headline}. ${detail}`);

  return (
    <Screen
      artwork={{modality: session.modality, seed: session.id, showDisc: false}}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          trailing={<CreditBadge isCompact />}
        />
      }
      footer={
        <>
          <MiniPlayer />
          <SessionActions {...loadedSession} />
        </>
      }>
      <View style={styles.ringArea}>
        <StatusRing session={session} />
      </View>
      <Stack gap="sm">
        <AppText
          role="status"
          variant="overline"
          align="center"
          color={session.status === 'failed' ? 'error' : 'accent'}>
          {headline}
        </AppText>
        <AppText variant="heading" align="center">
          {session.title}
        </AppText>
        <AppText variant="labelSmall" align="center">
          {formatSessionSettings(session)}
        </AppText>
      </Stack>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {detail}
      </AppText>
    </Screen>
  );
}
