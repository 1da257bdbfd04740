import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { List } from '../../../components/ui/List';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useEstimate } from '../../costs';
import type { SegmentProps } from '../../trips';
import { DraggedStop } from './list/DraggedStop';
import { itemKeeper, routeItems, type RouteItem } from './list/route-items';
import { RouteFooter } from './list/RouteFooter';
import { RouteRow } from './list/RouteRow';
import { useKeepInSight } from './list/use-keep-in-sight';
import { useStopDrag } from './list/use-stop-drag';
import { RouteNotices } from './RouteNotices';

export function CountryList({ content, itinerary, onShowOnMap }: SegmentProps): ReactNode {
  const padding = useContentPadding();
  const list = useRef<FlashListRef<RouteItem>>(null);
  const [toolsFor, setToolsFor] = useState<string | null>(null);
  const costs = useEstimate({ content, itinerary });
  const [keep] = useState(itemKeeper);
  const items = useMemo(
    () => keep(routeItems({ content, itinerary }, costs.stretchCostsBRL)),
    [keep, content, itinerary, costs],
  );
  const drag = useStopDrag(list);
  const showCurrentStop = useKeepInSight(list, items, itinerary, toolsFor);

  const { hand, lifted } = drag;
  const renderItem = useCallback(
    ({ item }: { item: RouteItem }) => (
      <RouteRow
        item={item}
        controls={{
          hand,
          liftedId: lifted?.stop.id,
          toolsFor,
          onToolsFor: setToolsFor,
          onShowOnMap,
        }}
      />
    ),
    [hand, lifted, toolsFor, onShowOnMap],
  );

  return (
    <Column grow>
      <List
        ref={list}
        testID="route"
        data={items}
        onLoad={showCurrentStop}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderItem}
        ListHeaderComponent={<RouteNotices content={content} itinerary={itinerary} />}
        ListFooterComponent={<RouteFooter content={content} itinerary={itinerary} costs={costs} />}
        contentContainerStyle={[padding, styles.content]}
      />
      <DraggedStop drag={drag} itinerary={itinerary} />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
