import {createContext} from 'react';

import type {AudioServices} from '../../services/playback/createAudioServices';
import {useRequiredContext} from '../useRequiredContext';

export const AudioServicesContext = createContext<AudioServices | null>(null);

export function useAudioServices(): AudioServices {
  return useRequiredContext(AudioServicesContext, 'AudioServicesContext');
}
