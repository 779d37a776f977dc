import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {gradients, spacing} from '../../../theme';
import {Footer} from '../../layout/Footer';
import {ScrollArea} from '../../layout/ScrollArea';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {FreezableContent} from './FreezableContent';
import {styles} from './styles';
import {useSheetMotion} from './useSheetMotion';

export interface BaseSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export interface SheetPanelProps extends BaseSheetProps {
  /** Pinned under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  isVisible,
  title,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const {views} = useDeviceServices();
  const insets = useSafeAreaInsets();
  const {backdropStyle, panelStyle, dragGesture} = useSheetMotion(
    isVisible,
    onClose,
  );
  const insetStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: footer ? insets.bottom : 0,
  };
  // Without a footer, the content scrolls under the home bar.
  const paddingBottom = footer ? spacing.md : spacing.lg + insets.bottom;
  return (
    <GestureHandlerRootView style={[styles.root, !isVisible && styles.exiting]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}>
        <Animated.View
          style={[styles.backdrop, backdropStyle]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          style={[styles.panel, insetStyle, panelStyle]}
          onAccessibilityEscape={onClose}>
          <views.Gradient
            colors={gradients.sheet}
            style={StyleSheet.absoluteFill}
          />
          <FreezableContent isFrozen={!isVisible}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <AppText
                  variant="heading"
                  numberOfLines={3}
                  style={styles.title}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <IconButton
              icon="x"
              accessibilityLabel="Dismiss"
              style={styles.closeButton}
              onPress={onClose}
            />
            <ScrollArea
              hasFooter={Boolean(footer)}
              contentStyle={[styles.content, {paddingBottom}]}>
              {children}
            </ScrollArea>
            {footer ? <Footer>{footer}</Footer> : null}
          </FreezableContent>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
