import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {CrashScreen} from './components/features/app/CrashScreen';
import {OfflineBannerLayout} from './components/features/app/OfflineBannerLayout';
import {ToastProvider} from './components/ui';
import type {DeviceServices} from './device/DeviceServices';
import {DeviceServicesContext} from './hooks/useDeviceServices';
import {AuthGate} from './navigation/AuthGate';
import {colors} from './theme';

export function App({services}: {services: DeviceServices}): ReactElement {
  return (
    <DeviceServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle="light-content" />
        <SafeAreaProvider>
          <KeyboardProvider>
            <ToastProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <OfflineBannerLayout>
                  <AuthGate />
                </OfflineBannerLayout>
              </ErrorBoundary>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
