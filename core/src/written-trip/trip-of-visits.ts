import { addDays } from '../calendar/index.ts';
import { straightLineKm } from '../geo/index.ts';
import { MAX_PLACE_NAME, MAX_STOP_NOTE, MAX_TRIP_NAME, nightsSchema } from '../records/index.ts';
import { cleanName, cleanText, type ImportedStop, type ImportedTrip } from '../route-file/index.ts';
import { joinVisits, type Visit } from './visits.ts';

const SAME_PIN_KM = 0.01;
const OUTINGS = { withinKm: 150, most: 20 };
const toldNightsSchema = nightsSchema.optional();

/** "Salta - la linda" is no leg, so the line's nights are those of Salta. */
function isRemarkOn(place: Visit, { mayBeRemark, line, leavesOnDay }: Visit): boolean {
  return Boolean(mayBeRemark) && place.isOrigin && place.line === line && leavesOnDay === undefined;
}

/** The words of a line that matched nothing stay, as a note of the stop before it. */
function placedVisits(visits: Visit[]): Visit[] {
  const placed: Visit[] = [];
  const opening: string[] = [];
  for (const visit of visits) {
    if (visit.place) {
      placed.push({ ...visit, notes: [...opening.splice(0), ...visit.notes] });
    } else if (visit.fit === 'none') {
      const last = placed.at(-1);
      (last?.notes ?? opening).push(visit.name, ...visit.notes);
      if (last && isRemarkOn(last, visit)) {
        last.nights ??= visit.nights;
        last.timing = visit.timing;
        last.leavesOnDay = undefined;
      }
    }
  }
  return joinVisits(placed);
}

/** Where the visits begin that were made, all nearby, since the last one to the base. Else -1. */
function outingsFrom(base: Visit, route: Visit[]): number {
  for (let at = route.length - 1; at >= Math.max(0, route.length - OUTINGS.most); at--) {
    const km = straightLineKm(route[at]!.place!, base.place!);
    if (km < SAME_PIN_KM || km > OUTINGS.withinKm || !route[at]!.timing) {
      return km < SAME_PIN_KM ? at + 1 : -1;
    }
  }
  return -1;
}

function arrivingOn(day: number, visit: Visit): Visit {
  const timing = visit.timing!;
  const date = timing.date && addDays(timing.date, day - timing.day);
  return { ...visit, timing: { ...timing, day, date } };
}

/** Whoever sets out again from a town slept there after the last outing, and after each day of sights. */
function backFromOutings(visits: Visit[]): Visit[] {
  const route: Visit[] = [];
  for (const base of visits) {
    const first = base.isOrigin && base.timing ? outingsFrom(base, route) : -1;
    const outings = first < 0 ? [] : route.splice(first);
    let arrival = base;
    outings.forEach((outing, at) => {
      route.push(outing);
      const [next = base, day] = [outings[at + 1], outing.timing!.day];
      if (outing.nights !== undefined || next.timing!.day <= day) {
        return;
      }
      const isSight = outing.place!.kind === 'sight' || outing.place!.kind === 'museum';
      if (next === base) {
        arrival = arrivingOn(
          isSight ? day : Math.min(outing.timing!.lastDay, base.timing!.day),
          base,
        );
      } else if (isSight && (outing.leavesOnDay ?? day) === day) {
        const night = { key: `${outing.key} back`, notes: [], leavesOnDay: next.timing!.day };
        route.push({ ...arrivingOn(day, base), ...night, nights: undefined });
      }
    });
    route.push(arrival);
  }
  return route;
}

function nightsAt({ nights, timing, leavesOnDay, own }: Visit, next?: Visit): number | undefined {
  if (own || !timing || nights === 0) {
    return nights === own?.automatic ? undefined : nights;
  }
  const [told, { day, lastDay }] = [nights ?? 0, timing];
  if (!next) {
    return Math.max(told, lastDay - day) || undefined;
  }
  if (leavesOnDay !== undefined) {
    return leavesOnDay < day ? nights : Math.max(told, leavesOnDay - day);
  }
  const gap = next.timing ? next.timing.day - day : undefined;
  // With its nights told, the days that are left over are spent on the road.
  return nights === undefined ? gap : Math.max(told, Math.min(gap ?? 0, lastDay - day + 1));
}

function stopOf(visit: Visit, next?: Visit): ImportedStop {
  const { name, lat, lon, countryCode, kind } = visit.place!;
  const { to, ...way } = visit.own?.way ?? {};
  const keepsWay = to && next && straightLineKm(to, next.place!) < SAME_PIN_KM;
  const isMoved = visit.point?.lat !== lat || visit.point.lon !== lon;
  return {
    ...visit.own?.stop,
    ...(isMoved && { countryCode, placeKind: kind }),
    name: cleanName(name, MAX_PLACE_NAME),
    lat,
    lon,
    nights: toldNightsSchema.safeParse(nightsAt(visit, next)).data ?? null,
    note:
      cleanText([...new Set(visit.notes)].filter(Boolean).join('\n'), MAX_STOP_NOTE) || undefined,
    via: visit.via,
    ...(keepsWay && { way: way as ImportedStop['way'] }),
  };
}

/** From its start to its end or, if it comes back, to its middle. */
function nameByEnds(visits: Visit[]): string {
  const names = visits.flatMap(({ place }) => place?.name || []);
  const end = names.at(-1) === names[0] ? names[names.length >> 1] : names.at(-1);
  return [...new Set([names[0], end])].join(' – ');
}

/** What the visits come to, as the traveller has left them. `keys` has the visit of each stop. */
export function tripOfVisits(title: string, visits: Visit[]): ImportedTrip & { keys: string[] } {
  const all = placedVisits(visits);
  const route = backFromOutings(all.filter(({ own }) => !own?.stop.skipped));
  const stops = route.map((visit, at) => stopOf(visit, route[at + 1]));
  const startDate = route[0]?.timing?.date ?? null;

  const firstOpen = route.slice(1).findIndex(({ timing, own }, at) => {
    const before = route[at]!.timing;
    return own || !before || timing?.day !== before.day + (stops[at]!.nights ?? 0);
  });
  // A date is pinned only where it does not follow from the start and the nights before it.
  route.forEach(({ timing, own }, at) => {
    if (!own && timing?.date && firstOpen >= 0 && at > firstOpen) {
      stops[at]!.plannedDate = timing.date;
    }
  });
  if (stops[0]?.nights === 0 && !route[0]!.own) {
    stops[0].nights = null;
  }

  const { name = title || nameByEnds(visits), ...settings } =
    visits.find(({ own }) => own?.trip)?.own?.trip ?? {};
  let passed = 0;
  return {
    source: 'manual',
    name: cleanName(name, MAX_TRIP_NAME),
    startDate,
    settings,
    hasOwnDays: firstOpen < 0,
    keys: route.map(({ key }) => key),
    stops,
    skippedStops: all.flatMap(visit => {
      passed += Number(visit === route[passed]);
      return visit.own?.stop.skipped ? { ...stopOf(visit), beforeIndex: passed } : [];
    }),
    lodgings: route.flatMap(({ own }, at) =>
      (own?.lodgings ?? []).map(({ isPicked, ...lodging }) => ({
        ...lodging,
        stopIndex: isPicked ? at : null,
      })),
    ),
    closures: visits.flatMap(({ own }) => own?.closures ?? []),
  };
}
