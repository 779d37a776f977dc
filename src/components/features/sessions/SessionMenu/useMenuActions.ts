import {useDownload} from '../../../../hooks/playback/useDownload';
import {useOpenSession} from '../../../../hooks/sessions/useOpenSession';
import {useSessionStorage} from '../../../../hooks/sessions/useSessionStorage';
import {useAction} from '../../../../hooks/useAction';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useErrorToast} from '../../../../hooks/useErrorToast';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {ROUTES} from '../../../../navigation/routes';
import type {SessionSummary} from '../../../../services/sessions/sessionSummary';
import {sessionsSlice} from '../../../../store/sessions/sessionsSlice';
import {useAppDispatch} from '../../../../store/typedHooks';
import type {SheetAction} from '../../../modals';
import type {SheetName} from './sheetTypes';

const OPEN_ACTIONS = {
  draft: {label: 'Review the script', icon: 'square-pen'},
  rendering: {label: 'See progress', icon: 'hourglass'},
  ready: {label: 'Play', icon: 'play'},
  failed: {label: 'Retry', icon: 'refresh-cw'},
} as const;

export function useMenuActions(
  session: SessionSummary,
  openSheet: (name: SheetName) => void,
): SheetAction[] {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const openSession = useOpenSession();
  const {downloadSession, removeFromDevice} = useSessionStorage();
  const isDownloaded = useDownload(session.audioPath).status === 'downloaded';
  const removal = useAction(removeFromDevice);
  useErrorToast(removal.errorMessage);
  const {status} = session;
  const onlineOnly = isOnline
    ? {}
    : {isDisabled: true, description: 'Needs a connection'};

  function saveSession(): void {
    dispatch(sessionsSlice.actions.saveSession(session));
    downloadSession(session);
  }

  const actions: (SheetAction | false)[] = [
    {...OPEN_ACTIONS[status], onPress: () => openSession(session)},
    status !== 'draft' && {
      label: 'View script',
      icon: 'scroll-text',
      onPress: () =>
        navigation.navigate(ROUTES.SESSION_SCRIPT, {sessionId: session.id}),
    },
    {
      ...onlineOnly,
      label: 'Rename',
      icon: 'pencil',
      onPress: () => openSheet('rename'),
    },
    status !== 'draft' && {
      ...onlineOnly,
      label: 'Edit as a new draft',
      icon: 'square-pen',
      onPress: () => openSheet('copy'),
    },
    status === 'ready' &&
      !isDownloaded && {
        ...onlineOnly,
        label: 'Download',
        icon: 'download',
        onPress: saveSession,
      },
    isDownloaded && {
      label: 'Remove download',
      icon: 'cloud-off',
      onPress: () => removal.run(session),
    },
    {
      ...onlineOnly,
      label: 'Delete',
      icon: 'trash',
      isDestructive: true,
      onPress: () => openSheet('delete'),
    },
  ];
  return actions.filter(action => action !== false);
}
