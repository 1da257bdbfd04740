import { isSameList } from '@sulear/core/lists';
import type { MapRegion } from '@sulear/core/offline-maps';
import pLimit from 'p-limit';
import type { Sqlite } from '../../platform/sqlite';
import { saveRegions, selectRegions } from './queries';

/**
 * One user's map regions. Unlike trip data they change in memory first, so that a full disk can
 * still be shown. A write that is lost costs only a second look at a box.
 */
export class RegionBook {
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);
  private written: readonly MapRegion[];

  private constructor(
    private readonly db: Sqlite,
    private current: readonly MapRegion[],
  ) {
    this.written = current;
  }

  static async open(db: Sqlite): Promise<RegionBook> {
    return new RegionBook(db, await selectRegions(db));
  }

  get regions(): readonly MapRegion[] {
    return this.current;
  }

  find(id: string): MapRegion | undefined {
    return this.current.find(region => region.id === id);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  replace(regions: readonly MapRegion[]): Promise<void> {
    if (!isSameList(regions, this.current)) {
      this.current = regions;
      this.listeners.forEach(listener => listener());
    }
    return this.flush();
  }

  update(isMeant: (region: MapRegion) => boolean, change: Partial<MapRegion>): Promise<void> {
    return this.replace(
      this.current.map(region => (isMeant(region) ? { ...region, ...change } : region)),
    );
  }

  /** Resolves once the file holds what memory does. */
  flush(): Promise<void> {
    return this.inTurn(async () => {
      const { current, written } = this;
      if (current !== written) {
        await saveRegions(
          this.db,
          current,
          current.filter(region => !written.includes(region)),
        );
        this.written = current;
      }
    });
  }
}
