import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../../components/ui/List';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useToday } from '../../../platform/today';
import { useFillUps } from '../../leg-detail';
import type { TripView } from '../../trips';
import { dayRows, type DayRow } from '../day-rows';
import { DayListRow } from './DayListRow';
import { ReturnRow } from './ReturnRow';

interface DayListProps extends TripView {
  header: ReactElement;
}

export function DayList({ header, ...view }: DayListProps): ReactNode {
  const padding = useContentPadding();
  const today = useToday();
  const fillUps = useFillUps(view);
  const rows = useMemo(() => dayRows(view.itinerary, today), [view.itinerary, today]);
  const list = useRef<FlashListRef<DayRow>>(null);

  function showToday(): void {
    const index = rows.findIndex(row => !row.behind);
    if (index > 0) {
      void list.current?.scrollToIndex({ index, animated: false });
    }
  }

  return (
    <List
      ref={list}
      testID="days"
      data={rows}
      keyExtractor={row => String(row.first.day)}
      renderItem={({ item }) => (
        <DayListRow {...view} row={item} fillUps={fillUps.get(item.first)} />
      )}
      onLoad={showToday}
      ListHeaderComponent={header}
      ListFooterComponent={<ReturnRow {...view} />}
      contentContainerStyle={[padding, styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
