import {MINUTE_MS} from '@sotto/domain/time';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';

import type {TextFile} from '../../../../device/sharing';
import {
  type DataExport,
  DataExportContext,
} from '../../../../hooks/account/useDataExport';
import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useToast} from '../../../../hooks/useToast';
import {createExportFile} from '../../../../services/account/createExportFile';
import {getErrorMessage} from '../../../../services/errors/getErrorMessage';

/** An older file would lack what the user has written since. */
const FILE_LIFETIME_MS = 15 * MINUTE_MS;

type ExportState =
  {status: 'idle' | 'preparing'} | {status: 'ready'; file: TextFile};

/** Sits above the screens, so that an export continues while the user goes on with the app. */
export function DataExportProvider({
  children,
}: PropsWithChildren): ReactElement {
  const scope = useAccountScope();
  const {showToast, showErrorToast} = useToast();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  // The next account must hear nothing of this one's export.
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (state.status === 'ready') {
      const timer = setTimeout(
        () => setState({status: 'idle'}),
        FILE_LIFETIME_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [state]);

  function reportFailure(error: unknown): void {
    if (isMountedRef.current) {
      setState({status: 'idle'});
      showErrorToast(`Your export didn’t finish. ${getErrorMessage(error)}`);
    }
  }

  function shareFile(file: TextFile): void {
    setState({status: 'idle'});
    scope.sharing.shareFile(file).catch(reportFailure);
  }

  function deliverFile(file: TextFile, isScreenFocused: () => boolean): void {
    if (!isMountedRef.current) {
      return;
    }
    if (isScreenFocused()) {
      shareFile(file);
    } else {
      setState({status: 'ready', file});
      showToast('Your export is ready in Settings');
    }
  }

  const dataExport: DataExport = {
    status: state.status,
    startExport(profile, isScreenFocused) {
      setState({status: 'preparing'});
      createExportFile(scope, profile).then(
        file => deliverFile(file, isScreenFocused),
        reportFailure,
      );
    },
    shareReadyFile() {
      if (state.status === 'ready') {
        shareFile(state.file);
      }
    },
  };

  return <DataExportContext value={dataExport}>{children}</DataExportContext>;
}
