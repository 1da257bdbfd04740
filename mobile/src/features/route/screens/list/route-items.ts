import {
  isRestOfRide,
  type Crossing,
  type Itinerary,
  type Leg,
  type PlannedStop,
  type RoadNight,
  type Row,
  type Stretch,
  type TripView,
} from '@sulear/core/itinerary';
import { isSameList } from '@sulear/core/lists';
import type { Closure, CrossingNote, Decimal, Stop } from '@sulear/core/records';
import { groupBy } from 'es-toolkit/array/groupBy';
import { closuresOf } from '../../../crossings';

export interface StopOnRoute {
  planned: PlannedStop;
  isLast: boolean;
  offRoadKm: number | null;
}

export function stopOnRoute(planned: PlannedStop, { legs }: Itinerary): StopOnRoute {
  const { index } = planned;
  const offRoadKm = legs[index - 1]?.offRoadKm.to ?? legs[index]?.offRoadKm.from ?? null;
  return { planned, isLast: index === legs.length, offRoadKm };
}

export type RouteItem =
  | Extract<Row, { kind: 'leg' }>
  | ({ kind: 'stop'; key: string } & StopOnRoute)
  | ({ kind: 'night'; key: string; night: RoadNight } & TripView)
  | { kind: 'crossing'; key: string; crossing: Crossing; notes: CrossingNote[] }
  | { kind: 'stretch'; key: string; stretch: Stretch; costBRL: Decimal }
  | { kind: 'skipped'; key: string; stop: Stop }
  | { kind: 'closure'; key: string; closure: Closure; leg: Leg };

function itemsOf(row: Row, view: TripView): RouteItem[] {
  const { key } = row;
  switch (row.kind) {
    case 'stop':
      return [{ kind: 'stop', key, ...stopOnRoute(row.stop, view.itinerary) }];
    case 'night':
      return [{ ...row, ...view }];
    case 'leg':
      return [
        row,
        ...closuresOf(row.leg).map((closure): RouteItem => ({
          kind: 'closure',
          key: `${key}:${closure.id}`,
          closure,
          leg: row.leg,
        })),
      ];
    default:
      return isRestOfRide(row)
        ? []
        : [{ kind: 'crossing', key, crossing: row, notes: view.content.crossingNotes }];
  }
}

export function routeItems(view: TripView, costsBRL: Decimal[]): RouteItem[] {
  const { stretches, stops, skipped } = view.itinerary;
  const skips = groupBy(skipped, ({ beforeIndex }) => beforeIndex);
  const skippedBefore = (index: number): RouteItem[] =>
    (skips[index] ?? []).map(({ stop }) => ({
      kind: 'skipped',
      key: `skipped:${stop.id}`,
      stop,
    }));
  const items = stretches.flatMap((stretch, index): RouteItem[] => [
    { kind: 'stretch', key: `stretch:${index}`, stretch, costBRL: costsBRL[index]! },
    ...stretch.rows.flatMap(row => [
      ...(row.kind === 'stop' ? skippedBefore(row.stop.index) : []),
      ...itemsOf(row, view),
    ]),
  ]);
  return [...items, ...skippedBefore(stops.length)];
}

function figuresOf(thing: object): unknown[] {
  return Object.values(thing).map(value => (typeof value === 'object' ? null : value));
}

function legSources(leg: Leg): unknown[] {
  return [
    leg.course,
    leg.from.stop,
    leg.from.index,
    ...figuresOf(leg),
    ...leg.through,
    ...leg.fuelGaps,
  ];
}

/** All that an item's row follows from. The rarer rows are drawn anew at every edit. */
function sourcesOf(item: RouteItem): unknown[] {
  switch (item.kind) {
    case 'stop':
      return [...figuresOf(item), ...Object.values(item.planned)];
    case 'leg':
      return item.leg.approximate ? [item] : legSources(item.leg);
    case 'crossing':
      return [item.notes, ...figuresOf(item.crossing), ...legSources(item.crossing.leg)];
    case 'stretch':
      return [item.costBRL, item.stretch.stops.length, ...figuresOf(item.stretch)];
    default:
      return [item];
  }
}

/**
 * Every edit makes the itinerary anew. The result of this gives back the last items wherever they
 * would look the same, since the list redraws only the rows of new ones.
 */
export function itemKeeper(): (items: RouteItem[]) => RouteItem[] {
  let last = new Map<string, { item: RouteItem; sources: unknown[] }>();
  return items => {
    const kept = items.map(item => {
      const sources = sourcesOf(item);
      const known = last.get(item.key);
      return known && isSameList(known.sources, sources) ? known : { item, sources };
    });
    last = new Map(kept.map(entry => [entry.item.key, entry]));
    return kept.map(({ item }) => item);
  };
}
