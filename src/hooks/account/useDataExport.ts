import type {Profile} from '@sotto/domain/profile';
import {createContext} from 'react';

import {useRequiredContext} from '../useRequiredContext';

export interface DataExport {
  status: 'idle' | 'preparing' | 'ready';
  /** Shares the finished file if `isScreenFocused` is still true. Otherwise it tells the user, and keeps the file. */
  startExport(profile: Profile, isScreenFocused: () => boolean): void;
  shareReadyFile(): void;
}

export const DataExportContext = createContext<DataExport | null>(null);

export function useDataExport(): DataExport {
  return useRequiredContext(DataExportContext, 'DataExportContext');
}
