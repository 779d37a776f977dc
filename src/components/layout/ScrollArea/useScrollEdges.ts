import {useState} from 'react';
import type {ScrollViewProps, ViewStyle} from 'react-native';

import {colors, sizes, spacing} from '../../../theme';

/** Content ends in this much padding, which can be cut off unnoticed. */
const OVERFLOW_TOLERANCE = spacing.gutter;

interface ScrollEdgeProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
> {
  style: ViewStyle;
}

/** Props for a scroll view. They draw a line where the header or the footer cuts its content off. */
export function useScrollEdges(hasFooter: boolean): ScrollEdgeProps {
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + OVERFLOW_TOLERANCE;

  return {
    style: {
      borderTopWidth: sizes.hairline,
      borderTopColor: isScrolled ? colors.divider : colors.transparent,
      borderBottomWidth: hasFooter ? sizes.hairline : 0,
      borderBottomColor: isOverflowing ? colors.divider : colors.transparent,
    },
    scrollEventThrottle: 16,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
}
