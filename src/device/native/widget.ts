import AsyncStorage from '@react-native-async-storage/async-storage';
import {NativeModules, Platform} from 'react-native';

import {updateAndroidWidgets} from '../../widget/androidWidgets';
import type {Widget} from '../widget';

export function createNativeWidget(): Widget {
  if (Platform.OS === 'ios') {
    // Implemented in ios/Sotto/WidgetBridge.swift.
    return NativeModules.WidgetBridge;
  }
  return {setAffirmations: texts => updateAndroidWidgets(AsyncStorage, texts)};
}
