import { isMuchShorter, MAX_WAYS, type LegAnswer, type Way } from '@sulear/core/contract';
import { leastRoadKm, positionAt, straightLineKm, toPoint } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import {
  findOpenRoad,
  labelWays,
  roundKm,
  withLeastGravel,
  type LegQuestion,
} from '@sulear/core/routing';
import { range } from 'es-toolkit/math/range';
import { routeQuery } from '../engine/route-query.ts';
import type { RoutingEngine } from '../engine/routing-engine.ts';
import { computeLeg, describeRoad } from '../leg/compute-leg.ts';
import { crossingsOn, shutPoints } from '../leg/crossings.ts';
import type { LegSources } from '../leg/leg-sources.ts';
import { searchOn } from '../leg/road-search.ts';
import { toRoad, type Road } from '../leg/road.ts';
import { isWorthOffering, SHORT_CUT } from './compare-roads.ts';
import { holdRoad, type HeldRoad } from './hold-road.ts';

const MOST_CROSSINGS_TRIED = 3;
const IN_TOWN_KM = 2;
/** From a fifth of a road to four fifths: its ends may be the only roads out of town. */
const MIDDLE_SHARES = range(13).map(step => 0.2 + step * 0.05);

/** For work that runs ahead of its use, which may never come. A fault is met where it is awaited. */
function ahead<Result>(work: Promise<Result>): Promise<Result> {
  work.catch(() => undefined);
  return work;
}

/** A crossing in the town of one of the stops leaves nothing to choose. */
function choosableCrossings({ from, to }: LegQuestion, road: Road): Point[] {
  return crossingsOn(road).filter(one =>
    [from, to].every(pin => straightLineKm(pin, one) > IN_TOWN_KM),
  );
}

/** The roads that avoid each of the usual one's crossings and, if it has but one, the next best too. */
function roundCrossings(
  engine: RoutingEngine,
  question: LegQuestion,
  usual: Road,
): Promise<Road | null>[] {
  const round = (crossings: Point[], shut: Point[]): Promise<Road | null> =>
    findOpenRoad(
      searchOn(engine),
      { ...question, closed: [...(question.closed ?? []), ...crossings] },
      shut,
    );
  const crossings = choosableCrossings(question, usual);
  if (crossings.length !== 1) {
    return crossings.slice(0, MOST_CROSSINGS_TRIED).map(one => round([one], [one]));
  }
  const shut = [...crossings];
  const second = round(crossings, shut);
  const third = second.then(road => {
    const next = road && isWorthOffering(road, [usual]) ? crossingsOn(road) : [];
    return next.length === 1 ? round([...crossings, ...next], [...shut, ...next]) : null;
  });
  return [second, third];
}

/** For a road with no crossing: the one that keeps off its middle, such as the coast or the old road. */
async function roundMiddle(
  engine: RoutingEngine,
  question: LegQuestion,
  usual: Road,
): Promise<Road | null> {
  const middle = MIDDLE_SHARES.map(share => toPoint(positionAt(usual, usual.lengthKm * share)));
  return choosableCrossings(question, usual).length === 0
    ? findOpenRoad(searchOn(engine), question, middle)
    : null;
}

/** The usual way and up to three others, quickest first. */
export function findWays(question: LegQuestion, sources: LegSources): Promise<Way[]> {
  return withLeastGravel(
    question,
    asked => waysAsAsked(asked, sources),
    ways => ways[0],
  );
}

/** The searches run side by side. */
async function waysAsAsked(question: LegQuestion, sources: LegSources): Promise<Way[]> {
  if (straightLineKm(question.from, question.to) === 0) {
    const leg = await computeLeg(question, sources);
    return leg.state === 'ok' ? [{ ...leg, via: [], label: null }] : [];
  }
  const { engine } = sources;
  const first = findOpenRoad(searchOn(engine), question);
  const parallel = ahead(engine.route({ ...routeQuery(question), alternates: 2 }));
  const usual = await first;
  if (!usual) {
    return [];
  }
  const describe = async (held: HeldRoad | null): Promise<(HeldRoad & { leg: LegAnswer }) | null> =>
    held && {
      ...held,
      leg: await describeRoad(held.road, { ...question, via: held.via }, sources),
    };
  const mayCutShort = leastRoadKm(question.from, question.to) <= usual.lengthKm * SHORT_CUT;
  const searches = [
    mayCutShort ? ahead(findOpenRoad(searchOn(engine), { ...question, shortest: true })) : null,
    ...roundCrossings(engine, question, usual).map(ahead),
    ahead(parallel.then(best => (best?.alternates ?? []).map(other => toRoad(other, question)))),
    ahead(roundMiddle(engine, question, usual)),
  ];
  const found = [usual];
  const described = [ahead(describe({ road: usual, via: [] }))];
  for (const search of searches) {
    for (const road of found.length < MAX_WAYS ? [await search].flat() : []) {
      const isOpen = road && shutPoints(road, question.closed).length === 0;
      if (isOpen && found.length < MAX_WAYS && isWorthOffering(road, found)) {
        found.push(road);
        described.push(ahead(holdRoad(engine, question, road, usual).then(describe)));
      }
    }
  }

  // Holding a road can change it, so each is judged again.
  const offered: Road[] = [];
  const ways = (await Promise.all(described)).flatMap(way => {
    if (way?.leg.state !== 'ok' || (offered[0] && !isWorthOffering(way.road, offered))) {
      return [];
    }
    offered.push(way.road);
    return { ...way.leg, via: way.via };
  });
  return labelWays([...ways.splice(0, 1), ...ways.sort((a, b) => a.durationMin - b.durationMin)]);
}

/** The length of the much shorter way that `findWays` would offer, or null. */
export async function findShorterKm(
  engine: RoutingEngine,
  question: LegQuestion,
): Promise<number | null> {
  const usual = await findOpenRoad(searchOn(engine), question);
  if (!usual || !isMuchShorter(leastRoadKm(question.from, question.to), usual.lengthKm)) {
    return null;
  }
  const qualifies = (road?: Road | null): road is Road =>
    !!road && isMuchShorter(road.lengthKm, usual.lengthKm) && isWorthOffering(road, [usual]);
  const free = { ...question, via: [] };
  const shortest = await findOpenRoad(searchOn(engine), { ...free, shortest: true });
  const held = qualifies(shortest) ? await holdRoad(engine, free, shortest, usual) : null;
  return qualifies(held?.road) ? roundKm(held.road.lengthKm) : null;
}
