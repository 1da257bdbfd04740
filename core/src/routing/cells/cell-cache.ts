import { sumBy } from 'es-toolkit/math/sumBy';
import type { Pacer } from '../../steps/index.ts';
import type { CellId } from './grid.ts';
import { readPlaces, type PlacesByKind } from './read-places.ts';
import { readGraph, readShapes, type Graph, type Shapes } from './read-roads.ts';
import { findFault, unpackSection, type Section, type SectionName } from './sections.ts';

/** Where the cells of one build are kept. */
export interface CellStore {
  build: string;
  /** Null for a cell that is not saved. */
  read(cell: CellId): Promise<Uint8Array | null>;
  /** Told of a cell that cannot be read, so that it can be fetched again. */
  onDamaged(cell: CellId): void;
}

export class DamagedCell extends Error {}

interface Weighed<Value> {
  value: Value;
  bytes: number;
}

/** About what a section takes in memory once it is read, for each number in its columns. */
const BYTES_PER_NUMBER: Record<SectionName, number> = {
  graph: 6,
  shapes: 4,
  places: 38,
  countries: 4,
};
const BYTES_PER_SECTION = 3000;

/** Reads each section of a cell when it is first needed, and lets go of those longest unused. */
export class CellCache {
  /** Goes up when something is let go. Whoever holds much should then ask for it afresh. */
  evictions = 0;
  private bytes = 0;
  /** In the order of their last use. */
  private readonly kept = new Map<string, Weighed<unknown>>();
  private readonly store: CellStore;
  private readonly pacer: Pacer;
  private readonly mostBytes: number;

  constructor(store: CellStore, pacer: Pacer, mostBytes: number) {
    this.store = store;
    this.pacer = pacer;
    this.mostBytes = mostBytes;
  }

  graph(cell: CellId): Promise<Graph | null> {
    return this.section(cell, 'graph', section => this.pacer.run(readGraph(section, cell)));
  }

  async roads(cell: CellId): Promise<{ graph: Graph; shapes: Shapes } | null> {
    const graph = await this.graph(cell);
    const shapes =
      graph &&
      (await this.section(cell, 'shapes', section => this.pacer.run(readShapes(section, graph))));
    return shapes && { graph, shapes };
  }

  places(cell: CellId): Promise<PlacesByKind | null> {
    return this.section(cell, 'places', section => this.pacer.run(readPlaces(section, cell)));
  }

  countries(cell: CellId): Promise<Section<'countries'> | null> {
    return this.section(cell, 'countries', async section => section);
  }

  private section<Name extends SectionName, Value>(
    cell: CellId,
    name: Name,
    read: (section: Section<Name>) => Promise<Value>,
  ): Promise<Value | null> {
    return this.keep(name + cell, async () => {
      const bytes = await this.keep(`bytes${cell}`, () => this.readChecked(cell));
      if (!bytes) {
        return null;
      }
      const section = await this.pacer.run(unpackSection(bytes, name));
      const numbers = sumBy(section.columns, column => column.length);
      return {
        value: await read(section),
        bytes: BYTES_PER_SECTION + numbers * BYTES_PER_NUMBER[name],
      };
    });
  }

  private async readChecked(cell: CellId): Promise<Weighed<Uint8Array> | null> {
    const value = await this.store.read(cell);
    if (value && (await this.pacer.run(findFault(value, this.store.build, cell)))) {
      this.store.onDamaged(cell);
      throw new DamagedCell();
    }
    return value && { value, bytes: value.length };
  }

  private async keep<Value>(
    key: string,
    load: () => Promise<Weighed<Value> | null>,
  ): Promise<Value | null> {
    const entry = (this.kept.get(key) as Weighed<Value> | undefined) ?? (await load());
    if (!entry) {
      return null;
    }
    this.drop(key);
    this.kept.set(key, entry);
    this.bytes += entry.bytes;
    while (this.bytes > this.mostBytes && this.kept.size > 1) {
      this.drop(this.kept.keys().next().value!);
      this.evictions++;
    }
    return entry.value;
  }

  private drop(key: string): void {
    this.bytes -= this.kept.get(key)?.bytes ?? 0;
    this.kept.delete(key);
  }
}
