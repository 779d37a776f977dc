import type {TapPoint} from '@sotto/domain/scripts';

import hints from './hints.json';

export const TAP_POINT_HINTS: Record<TapPoint | 'none', string> = hints;
