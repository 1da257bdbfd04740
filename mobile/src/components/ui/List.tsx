import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

// Anchored to a row, a list would follow one that is moved, and hide a new one above it.
const UNANCHORED = { disabled: true };

/** A list that draws only the rows in sight. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={UNANCHORED}
      {...props}
    />
  );
}

// A row's size is reported a moment after its layout. If the list has shrunk by then, FlashList
// throws at the old index, so the report goes to the row that the cell holds now, if any.
function Cell({ index, onLayout, ...rest }: ViewProps & { index: number }): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={event => report.current?.(event)} />;
}
