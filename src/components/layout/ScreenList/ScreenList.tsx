import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';

import {ScrollArea, useScrollEdges} from '../ScrollArea';
import {styles} from './styles';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Fills the list's area while `data` is empty. */
  placeholder?: ReactNode;
  hasGutter?: boolean;
  hasFooter?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualized list of a Screen that has neither scrolling nor a gutter of its own. */
export function ScreenList<Item>({
  placeholder,
  hasGutter = true,
  hasFooter = false,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const scrollEdgeProps = useScrollEdges(hasFooter);

  if (placeholder && !listProps.data?.length) {
    return (
      <ScrollArea hasFooter={hasFooter} contentStyle={styles.content}>
        {placeholder}
      </ScrollArea>
    );
  }
  return (
    <FlashList
      {...scrollEdgeProps}
      // By default FlashList holds its position, which would hide a new first row.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[styles.content, hasGutter && styles.gutter]}
      {...listProps}
    />
  );
}
