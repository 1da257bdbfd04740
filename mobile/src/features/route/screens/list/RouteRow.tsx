import type { Bbox } from '@sulear/core/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { frameAround } from '../../../../components/map/camera';
import { Rail } from '../../../../components/trips/Rail';
import { stopName } from '../../../../components/trips/stop-name';
import { ClosureNotice, CrossingRow } from '../../../crossings';
import { DragHandle } from './DragHandle';
import { LegRow } from './LegRow';
import { NightRow } from './NightRow';
import type { RouteItem, StopOnRoute } from './route-items';
import { SkippedRow } from './SkippedRow';
import { StopCard } from './StopCard';
import { StopTools } from './StopTools';
import { StretchHeader } from './StretchHeader';
import type { Hand } from './use-stop-drag';

/** What the list lets the traveller do with its stops. */
interface StopControls {
  hand: Hand;
  liftedId: string | undefined;
  toolsFor: string | null;
  onToolsFor: (stopId: string | null) => void;
  onShowOnMap: (focus: Bbox) => void;
}

interface RowProps<Item> {
  item: Item;
  controls: StopControls;
}

function StopRow({
  item: { planned, isLast, offRoadKm },
  controls,
}: RowProps<StopOnRoute>): ReactNode {
  const { t } = useTranslation();
  const { hand, liftedId, toolsFor, onToolsFor, onShowOnMap } = controls;
  const { stop } = planned;
  const hasTools = toolsFor === stop.id;
  return (
    <StopCard
      planned={planned}
      isLast={isLast}
      offRoadKm={offRoadKm}
      lifted={liftedId === stop.id}
      handle={
        <DragHandle
          label={t('route.reorder', { name: stopName(planned) })}
          expanded={hasTools}
          onTap={() => onToolsFor(hasTools ? null : stop.id)}
          onLift={() => hand.lift(planned)}
          onDrag={travel => hand.drag(travel)}
          onDrop={cancelled => hand.drop(cancelled)}
        />
      }
      tools={
        hasTools && (
          <StopTools
            planned={planned}
            isLast={isLast}
            onShowOnMap={() => onShowOnMap(frameAround(stop))}
          />
        )
      }
    />
  );
}

export function RouteRow({ item, controls }: RowProps<RouteItem>): ReactNode {
  switch (item.kind) {
    case 'stretch':
      return <StretchHeader stretch={item.stretch} costBRL={item.costBRL} />;
    case 'stop':
      return <StopRow item={item} controls={controls} />;
    case 'skipped':
      return <SkippedRow stop={item.stop} />;
    case 'leg':
      return <LegRow leg={item.leg} />;
    case 'night':
      return <NightRow night={item.night} content={item.content} itinerary={item.itinerary} />;
    case 'crossing':
      return <CrossingRow crossing={item.crossing} notes={item.notes} />;
    case 'closure':
      return (
        <Rail testID="closure">
          <ClosureNotice closure={item.closure} leg={item.leg} />
        </Rail>
      );
  }
}
