import { appendFileSync, existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { PlaceKind } from '@sulear/core/contract';
import { toLonLat, widenBox } from '@sulear/core/geo';
import {
  cellAt,
  cellBox,
  cellsIn,
  SAVED_WITHIN_KM,
  writeCell,
  type CellEdge,
  type CellId,
} from '@sulear/core/routing';
import { uniq } from 'es-toolkit/array/uniq';
import { CellFile, writeCellFile } from '../../map-data/cell-file.ts';
import { RoadFacts } from '../../map-data/road-facts.ts';
import { Terrain } from '../../map/terrain.ts';
import { PlaceIndex } from '../../places/place-index.ts';
import { graphPart } from '../graph/index.ts';
import { MapDataError } from '../map-data-error.ts';
import type { MapPart, PartJob } from '../part.ts';
import { placesPart } from '../places/index.ts';
import { factsPart } from '../road-facts.ts';
import { countriesOf } from './cell-countries.ts';
import { placesByCell } from './cell-places.ts';
import { ChainCutter } from './chain-cutter.ts';
import { chainsOf } from './chains.ts';
import { chooseLesserRoads } from './lesser-roads.ts';
import { RoadGraph } from './road-graph.ts';

const VERSION = '-v2';
const SOURCES = [graphPart, placesPart, factsPart];
const JOINED_KINDS: PlaceKind[] = [
  'city',
  'town',
  'village',
  'park',
  'sight',
  'pass',
  'campsite',
  'airport',
];
const MOST_EDGES_IN_MEMORY = 50_000;

/**
 * The cells are cut from the routing graph, not from the extract. So they have the server's own
 * speeds, one-ways and access, and no tag is read by two sets of rules.
 */
export function cellsPart(terrain?: string): MapPart {
  if (terrain && !existsSync(terrain)) {
    throw new MapDataError(`There is no terrain file at ${terrain}.`);
  }
  const madeFrom = SOURCES.map(part => part.suffix).join('');
  return {
    kind: 'cells',
    suffix: `${VERSION}${madeFrom}-${terrain ? statSync(terrain).size : 'flat'}.sqlite`,
    label: 'road cells',
    isWhole: CellFile.isWhole,
    async build(job) {
      const heights = new Terrain(terrain || null);
      await buildCells(job, heights).finally(() => heights.onApplicationShutdown());
    },
  };
}

async function buildCells(job: PartJob, terrain: Terrain): Promise<void> {
  const { out, scratchDir, pathOf, report } = job;
  const places = await PlaceIndex.load(pathOf(placesPart));
  const facts = await RoadFacts.load(pathOf(factsPart));
  const edges = new EdgesByCell(scratchDir);
  const graph = new RoadGraph(pathOf(graphPart));
  try {
    // Cell by cell, so that the tiles in memory serve many places in turn.
    const joined = places
      .inBox([-180, -90, 180, 90])
      .filter(place => JOINED_KINDS.includes(place.kind))
      .map(toLonLat)
      .sort((a, b) => cellAt(a) - cellAt(b));
    const lesser = chooseLesserRoads(graph, joined, report);
    const cutter = new ChainCutter(facts, terrain);
    for (const chain of chainsOf(graph, lesser, facts, share => report('cutting roads', share))) {
      cutter.cut(chain).forEach(([cell, edge]) => edges.add(cell, edge));
    }
  } finally {
    graph.close();
  }

  // A trip saves cells far from any road too, and they tell a point's country.
  const inReach = edges.cells().flatMap(cell => cellsIn(widenBox(cellBox(cell), SAVED_WITHIN_KM)));
  const cells = uniq(inReach).sort((a, b) => a - b);
  const placesOf = placesByCell(places);
  const packed = cells.values().map((cell, index): [CellId, Uint8Array] => {
    report('packing cells', index / cells.length);
    const contents = {
      edges: edges.of(cell),
      hasHeights: !terrain.isBlank,
      places: placesOf(cell),
      ...countriesOf(cell),
    };
    return [cell, writeCell(cell, contents)];
  });
  writeCellFile(out, packed);
}

/** Sorts edges by cell, on disk where they are too many to hold. */
class EdgesByCell {
  private readonly held = new Map<CellId, CellEdge[]>();
  private count = 0;

  constructor(private readonly folder: string) {}

  add(cell: CellId, edge: CellEdge): void {
    (this.held.get(cell) ?? this.held.set(cell, []).get(cell)!).push(edge);
    if (++this.count % MOST_EDGES_IN_MEMORY === 0) {
      for (const [other, edges] of this.held.entries().filter(([, list]) => list.length > 0)) {
        appendFileSync(this.fileOf(other), `${JSON.stringify(edges.splice(0))},`);
      }
    }
  }

  cells(): CellId[] {
    return [...this.held.keys()];
  }

  of(cell: CellId): CellEdge[] {
    const lists = existsSync(this.fileOf(cell)) ? readFileSync(this.fileOf(cell), 'utf8') : '';
    return [...(JSON.parse(`[${lists}[]]`) as CellEdge[][]), this.held.get(cell) ?? []].flat();
  }

  private fileOf(cell: CellId): string {
    return path.join(this.folder, String(cell));
  }
}
