import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {Display} from '../display';

export const nativeDisplay: Display = {
  setKeepAwake: shouldKeepAwake =>
    shouldKeepAwake ? activateKeepAwake() : deactivateKeepAwake(),
};
