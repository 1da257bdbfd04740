import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { PlannedStop } from '@sulear/core/itinerary';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { boxAround } from '../../../components/map/camera';
import { Rail } from '../../../components/trips/Rail';
import { Column } from '../../../components/ui/Column';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { useEstimate } from '../../costs';
import { ClosureNotice, CrossingRow } from '../../crossings';
import type { SegmentProps } from '../../trips';
import { DraggedStop } from './list/DraggedStop';
import { LegRow } from './list/LegRow';
import { NightRow } from './list/NightRow';
import { routeItems, type RouteItem } from './list/route-items';
import { RouteFooter } from './list/RouteFooter';
import { SkippedRow } from './list/SkippedRow';
import { StopRow } from './list/StopRow';
import { stopOnRoute } from './list/StopSummary';
import { StopTools } from './list/StopTools';
import { StretchHeader } from './list/StretchHeader';
import { useKeepInSight } from './list/use-keep-in-sight';
import { useStopDrag } from './list/use-stop-drag';
import { RouteNotices } from './RouteNotices';

// Anchored to a row, the list would jump after a stop that is moved.
const UNANCHORED = { disabled: true };

export function CountryList({ content, itinerary, onShowOnMap }: SegmentProps): ReactNode {
  const padding = useContentPadding();
  const list = useRef<FlashListRef<RouteItem>>(null);
  const [toolsFor, setToolsFor] = useState<string | null>(null);
  const costs = useEstimate({ content, itinerary });
  const items = useMemo(() => routeItems(itinerary, costs.stretchCostsBRL), [itinerary, costs]);
  const drag = useStopDrag(list);
  const showCurrentStop = useKeepInSight(list, items, itinerary, toolsFor);

  function renderStop(planned: PlannedStop): ReactElement {
    const { stop } = planned;
    const onRoute = stopOnRoute(planned, itinerary);
    return (
      <StopRow
        {...onRoute}
        lifted={drag.lifted?.stop.id === stop.id}
        hand={drag.hand}
        onToolsFor={setToolsFor}
        tools={
          toolsFor === stop.id && (
            <StopTools
              planned={planned}
              isLast={onRoute.isLast}
              onShowOnMap={() => onShowOnMap(boxAround(stop))}
            />
          )
        }
      />
    );
  }

  function renderItem({ item }: { item: RouteItem }): ReactElement {
    switch (item.kind) {
      case 'stretch':
        return <StretchHeader stretch={item.stretch} costBRL={item.costBRL} />;
      case 'stop':
        return renderStop(item.stop);
      case 'skipped':
        return <SkippedRow stop={item.stop} />;
      case 'leg':
        return <LegRow leg={item.leg} />;
      case 'night':
        return <NightRow night={item.night} content={content} itinerary={itinerary} />;
      case 'border':
      case 'ferry':
        return <CrossingRow crossing={item} notes={content.crossingNotes} />;
      case 'closure':
        return (
          <Rail testID="closure">
            <ClosureNotice closure={item.closure} leg={item.leg} />
          </Rail>
        );
    }
  }

  return (
    <Column grow>
      <FlashList
        ref={list}
        testID="route"
        data={items}
        onLoad={showCurrentStop}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderItem}
        maintainVisibleContentPosition={UNANCHORED}
        ListHeaderComponent={<RouteNotices content={content} itinerary={itinerary} />}
        ListFooterComponent={<RouteFooter content={content} itinerary={itinerary} costs={costs} />}
        contentContainerStyle={[padding, styles.content]}
      />
      <DraggedStop drag={drag} itinerary={itinerary} />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
