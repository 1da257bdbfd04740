import { minBy } from 'es-toolkit/array/minBy';
import { PLACE_KINDS, type Height } from '../../contract/index.ts';
import type { Line, LonLat } from '../../geo/index.ts';
import {
  FLAG,
  METRES_PER_UNIT,
  reversedAccess,
  shrinkOf,
  STEP,
  UNITS_PER_DEGREE,
  type CellContents,
  type CellCountries,
  type CellEdge,
  type Junction,
  type RoadKind,
  type RoadRow,
  type SavedPlace,
  type SectionText,
} from './contents.ts';
import { cellBox, SIDE_STEPS, type CellId } from './grid.ts';
import { packSections, type Section } from './sections.ts';

type ToUnits = (position: LonLat) => [x: number, y: number];

/** Numbers the distinct rows of a table in the order that they come. */
class Table<Row> {
  readonly rows: Row[] = [];
  private readonly numbers = new Map<string, number>();

  numberOf(row: Row): number {
    const key = JSON.stringify(row);
    if (!this.numbers.has(key)) {
      this.numbers.set(key, this.rows.push(row) - 1);
    }
    return this.numbers.get(key)!;
  }
}

/** The bytes of a cell, still to be sealed. Most numbers are stored as a step from the last one. */
export function writeCell(cell: CellId, contents: Partial<CellContents>): Uint8Array {
  const { edges = [], hasHeights = false, places = [], probe = [0, 0], countries = [] } = contents;
  const [west, south] = cellBox(cell);
  const toUnits: ToUnits = ([lon, lat]) => [
    Math.round((lon - west) * UNITS_PER_DEGREE),
    Math.round((lat - south) * UNITS_PER_DEGREE),
  ];
  return packSections({
    ...writeRoads(edges, hasHeights, toUnits, shrinkOf(cell)),
    places: writePlaces(places, toUnits),
    countries: writeCountries({ probe, countries }, toUnits),
  });
}

function writeRoads(
  edges: CellEdge[],
  hasHeights: boolean,
  toUnits: ToUnits,
  shrink: number,
): { graph: Section<'graph', number[]>; shapes: Section<'shapes', number[]> } {
  const edgesAt = new Map<number, CellEdge[]>();
  for (const edge of edges) {
    for (const { key } of [edge.from, edge.to]) {
      edgesAt.set(key, [...(edgesAt.get(key) ?? []), edge]);
    }
  }
  const column = (): number[] => [];
  const [starts, ends, positions, flags, kinds] = [
    column(),
    column(),
    column(),
    column(),
    column(),
  ];
  const [detours, densities, penalties, levels] = [column(), column(), column(), column()];
  const [bendCounts, bends, heightCounts, heights] = [column(), column(), column(), column()];
  const gates = SIDE_STEPS.map(column);
  const roads = new Table<RoadRow>();
  const booths: SectionText['graph']['booths'] = [];
  const written = new Map<number, typeof last>();
  let last = { number: 0, x: 0, y: 0, level: 0 };
  let lastDensity = 0;

  /** A junction is 0 where it first comes, and after that how many junctions ago that was. */
  function writeJunction(junction: Junction, references: number[]): typeof last {
    const { key, position, booth, gate } = junction;
    const known = written.get(key);
    references.push(known ? written.size - known.number : 0);
    if (known) {
      return known;
    }
    const meeting = edgesAt.get(key)!;
    const height = meeting
      .map(({ from, to }) => (from.key === key ? from : to).height)
      .find(metres => metres !== null);
    const [x, y] = toUnits(position);
    const level = height === undefined ? last.level : Math.round(height / STEP.heightMetres);
    const number = written.size;
    positions.push(x - last.x, y - last.y);
    levels.push(level - last.level);
    flags.push(flagsOf(junction, meeting) | (height === undefined ? FLAG.offGround : 0));
    if (booth) {
      booths.push([number, booth]);
    }
    if (gate) {
      gates[gate.side]![gate.number] = number;
    }
    return written.set(key, { number, x, y, level }).get(key)!;
  }

  for (const edge of inWalkingOrder(edges, edgesAt)) {
    const from = (last = writeJunction(edge.from, starts));
    const to = (last = writeJunction(edge.to, ends));
    const chord = Math.hypot((to.x - from.x) * shrink, to.y - from.y) * METRES_PER_UNIT;
    kinds.push(roads.numberOf(rowOf(edge.road)));
    detours.push(Math.round((edge.metres - chord) / STEP.lengthMetres));
    densities.push(edge.density - lastDensity);
    lastDensity = edge.density;
    penalties.push(Math.round(edge.penalty / STEP.penaltySeconds));
    bendCounts.push(edge.bends.length);
    writeLine(bends, edge.bends.map(toUnits), [from.x, from.y]);
    heightCounts.push(edge.heights.length);
    const readings = edge.heights.map(([km, metres]): Height => [
      Math.round(km / STEP.heightKm),
      Math.round(metres / STEP.heightMetres),
    ]);
    writeLine(heights, readings, [0, from.level]);
  }
  return {
    graph: {
      text: { roads: roads.rows, booths },
      columns: [starts, ends, positions, flags, kinds, detours, densities, penalties, ...gates],
    },
    shapes: { text: { hasHeights }, columns: [bendCounts, bends, levels, heightCounts, heights] },
  };
}

function rowOf(road: RoadKind): RoadRow {
  const { countryCode, ref, surface, rank, kmPerHour, roughness, toll, track, hasLimit, access } =
    road;
  return [countryCode, ref, surface, rank, kmPerHour, roughness, toll, track, hasLimit, access];
}

function flagsOf({ isBorderPost, booth, gate }: Junction, meeting: CellEdge[]): number {
  const ferries = meeting.filter(({ road }) => road.surface === 'ferry').length;
  const tollRoads = meeting.filter(({ road }) => road.toll).length;
  return (
    (isBorderPost ? FLAG.borderPost : 0) |
    (booth ? FLAG.booth : 0) |
    (ferries > 0 && ferries < meeting.length ? FLAG.quay : 0) |
    (tollRoads === 1 && !gate ? FLAG.tollEnd : 0)
  );
}

/** Each edge once, as far as may be from where the last one ended, so that the steps are small. */
function* inWalkingOrder(edges: CellEdge[], edgesAt: Map<number, CellEdge[]>): Generator<CellEdge> {
  const left = new Set(edges);
  for (let last of left) {
    for (const trail = [last.from.key]; trail.length > 0;) {
      const key = trail.at(-1)!;
      const { ref, kmPerHour } = last.road;
      const edge = minBy(
        edgesAt.get(key)!.filter(one => left.has(one)),
        ({ road }) => Number(road.ref !== ref) + Number(road.kmPerHour !== kmPerHour),
      );
      if (edge) {
        left.delete(edge);
        last = edge.from.key === key ? edge : reversed(edge);
        trail.push(last.to.key);
        yield last;
      } else {
        trail.pop();
      }
    }
  }
}

function reversed(edge: CellEdge): CellEdge {
  return {
    ...edge,
    from: edge.to,
    to: edge.from,
    road: { ...edge.road, access: reversedAccess(edge.road.access) },
    bends: [...edge.bends].reverse(),
    heights: edge.heights
      .map(([km, metres]): Height => [edge.metres / 1000 - km, metres])
      .reverse(),
  };
}

function writeLine(column: number[], points: Line, [x, y]: LonLat): void {
  for (const point of points) {
    column.push(point[0] - x, point[1] - y);
    [x, y] = point;
  }
}

/** Each kind is one run, from south to north. */
function writePlaces(unsorted: SavedPlace[], toUnits: ToUnits): Section<'places', number[]> {
  const runs = PLACE_KINDS.map(kind =>
    unsorted.filter(place => place.kind === kind).sort((a, b) => a.lat - b.lat),
  );
  const places = runs.flat();
  const positions = places.map(({ lon, lat }) => toUnits([lon, lat]));
  const territories = new Table<SectionText['places']['territories'][number]>();
  return {
    text: {
      names: places.map(place => place.name),
      territories: territories.rows,
      famous: Object.fromEntries(
        places.flatMap(({ fame, aliases }, index) => (fame ? [[index, { fame, aliases }]] : [])),
      ),
    },
    columns: [
      runs.map(run => run.length),
      positions.map(([x]) => x),
      positions.map(([, y], index) => y - (positions[index - 1]?.[1] ?? 0)),
      places.map(place => place.population),
      places.map(place => territories.numberOf([place.countryCode, place.region])),
    ],
  };
}

function writeCountries(
  { probe, countries }: CellCountries,
  toUnits: ToUnits,
): Section<'countries', number[]> {
  return {
    text: {
      probe: countries.length > 1 ? toUnits(probe) : [0, 0],
      countries: countries.map(country => [country.countryCode, country.holdsProbe]),
    },
    columns: countries.slice(0, -1).map(({ borders }) => {
      const column: number[] = [];
      for (const border of borders) {
        column.push(border.length);
        writeLine(column, border.map(toUnits), [0, 0]);
      }
      return column;
    }),
  };
}
