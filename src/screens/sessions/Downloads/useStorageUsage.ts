import {useEffect, useState} from 'react';

import type {FileEntry} from '../../../device/files';
import {useMusicTracks} from '../../../hooks/catalog/useMusicTracks';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {getDownloadDirectory} from '../../../services/downloads/downloadPaths';
import {
  calculateStorageUsage,
  type StorageUsage,
} from '../../../services/downloads/storageUsage';
import {useAppSelector} from '../../../store/typedHooks';

/** Null until the directory has been read. */
export function useStorageUsage(): StorageUsage | null {
  const {files, uid} = useAccountScope();
  const {state} = useAudioServices().downloads;
  const savedSessions = useAppSelector(({sessions}) => sessions.savedSessions);
  const musicTracks = useMusicTracks();
  const [entries, setEntries] = useState<FileEntry[] | null>(null);

  useEffect(() => {
    function readEntries(): void {
      // The listing fails when the directory is removed during it.
      files
        .listFiles(getDownloadDirectory(uid))
        .then(setEntries, () => setEntries([]));
    }
    readEntries();
    return state.subscribe(readEntries);
  }, [files, uid, state]);

  return (
    entries &&
    calculateStorageUsage(entries, Object.values(savedSessions), musicTracks)
  );
}
