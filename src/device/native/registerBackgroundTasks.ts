import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerWidgetTaskHandler} from 'react-native-android-widget';
import TrackPlayer from 'react-native-track-player';

import {renderStoredWidget} from '../../widget/androidWidgets';
import {playbackService} from './playbackService';

/** Call at module level: Android runs these tasks without mounting the app. */
export function registerBackgroundTasks(): void {
  TrackPlayer.registerPlaybackService(() => playbackService);
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) =>
    renderWidget(await renderStoredWidget(AsyncStorage, widgetInfo)),
  );
}
