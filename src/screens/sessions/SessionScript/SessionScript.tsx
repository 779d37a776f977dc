import {MODALITY_LABELS} from '@sotto/domain/scripts';
import {getScriptPath, getSessionPath} from '@sotto/domain/sessions';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {MiniPlayer} from '../../../components/features/player/MiniPlayer';
import {
  ScriptList,
  ScriptPlaceholder,
} from '../../../components/features/player/ScriptList';
import {ReportSheet} from '../../../components/features/safety/ReportSheet';
import {CopySheet} from '../../../components/features/sessions/SessionMenu';
import {Row, Screen, ScreenHeader} from '../../../components/layout';
import {Button, IconButton, MediaRow} from '../../../components/ui';
import {usePlaySession} from '../../../hooks/playback/usePlaySession';
import {useScript} from '../../../hooks/playback/useScript';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useDocument} from '../../../hooks/useDocument';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {ScreenProps} from '../../../navigation/routes';
import {formatCount} from '../../../services/format/formatCount';
import {
  type SessionSummary,
  sessionSummarySchema,
} from '../../../services/sessions/sessionSummary';
import {useAppSelector} from '../../../store/typedHooks';
import {styles} from './styles';

export function SessionScript({
  navigation,
  route,
}: ScreenProps<'SessionScript'>): ReactElement {
  const {sessionId} = route.params;
  const {uid} = useAccountScope();
  const isOnline = useIsOnline();
  const playSession = usePlaySession();
  const [sheetName, setSheetName] = useState<'copy' | 'report' | null>(null);
  const savedSession = useAppSelector(
    state => state.sessions.savedSessions[sessionId],
  );
  const session: SessionSummary | undefined =
    useDocument(getSessionPath(uid, sessionId), sessionSummarySchema).data ??
    savedSession;
  const scriptResource = useScript({
    audioPath: session?.audioPath ?? null,
    scriptPath: getScriptPath(uid, sessionId),
  });

  const header = (
    <ScreenHeader
      title="Script"
      onBack={navigation.goBack}
      trailing={
        <Row gap="sm">
          <IconButton
            icon="flag"
            accessibilityLabel="Report this script"
            isDisabled={!isOnline || !session}
            onPress={() => setSheetName('report')}
          />
          <IconButton
            icon="square-pen"
            accessibilityLabel="Edit as a new draft"
            isDisabled={!isOnline || !session}
            onPress={() => setSheetName('copy')}
          />
        </Row>
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      hasGutter={false}
      header={header}
      footer={
        session?.status === 'ready' && (
          <>
            <MiniPlayer />
            <Button
              label="Play session"
              icon="play"
              onPress={() => playSession(session)}
            />
          </>
        )
      }>
      {session && scriptResource.data ? (
        <ScriptList
          script={scriptResource.data}
          header={
            <View style={styles.summary}>
              <MediaRow
                artwork={{modality: session.modality, seed: session.id}}
                title={session.title}
                subtitle={`${MODALITY_LABELS[session.modality]} · ${formatCount(scriptResource.data.script.length, 'line')}`}
              />
            </View>
          }
        />
      ) : (
        <ScriptPlaceholder resource={scriptResource} />
      )}
      {session && (
        <CopySheet
          session={session}
          isVisible={sheetName === 'copy'}
          onClose={() => setSheetName(null)}
        />
      )}
      <ReportSheet
        target={sheetName === 'report' ? {kind: 'script', sessionId} : null}
        onClose={() => setSheetName(null)}
      />
    </Screen>
  );
}
