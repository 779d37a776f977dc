import type {StockVoice} from '@sotto/domain/voices';

import {useAppSelector} from '../../store/typedHooks';

/** In display order. Empty until the first sync, and available offline afterwards. */
export function useVoices(): StockVoice[] {
  return useAppSelector(state => state.catalog.voices);
}
