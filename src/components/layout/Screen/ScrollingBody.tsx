import {type ReactElement, type Ref, useState} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {spacing} from '../../../theme';
import {Footer} from '../Footer';
import {useScrollEdges} from '../ScrollArea';
import type {BodyProps} from './FixedBody';
import {styles} from './styles';

/** Room under the caret for the field's edge and its error. */
const CARET_CLEARANCE = spacing.xxxl;

interface ScrollingBodyProps extends BodyProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Moves the footer with the keyboard and scrolls the focused field above both. */
export function ScrollingBody({
  footer,
  bottomInset,
  contentStyle,
  scrollRef,
  children,
}: ScrollingBodyProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollEdgeProps = useScrollEdges(Boolean(footer));
  const {progress} = useReanimatedKeyboardAnimation();
  // The raised footer overlaps the content, so it needs an opaque background.
  const backgroundStyle = useAnimatedStyle(() => ({opacity: progress.value}));
  const paddingBottom = spacing.gutter + (footer ? 0 : bottomInset);
  return (
    <>
      <KeyboardAwareScrollView
        {...scrollEdgeProps}
        ref={scrollRef}
        bottomOffset={CARET_CLEARANCE + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        style={[styles.fill, scrollEdgeProps.style]}
        contentContainerStyle={[{paddingBottom}, contentStyle]}>
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{opened: bottomInset}}
          style={{marginBottom: bottomInset}}>
          <Animated.View style={[styles.footerBackground, backgroundStyle]} />
          <View
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            <Footer>{footer}</Footer>
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
