import { cellsInUse, cellsOf, type MapRegion } from '@sulear/core/offline-maps';
import { INDEX_PAGES_VERSION } from '@sulear/core/places';
import CRC32 from 'crc-32';
import type { Sqlite, Statement } from '../../platform/sqlite';
import { deleteOtherCells } from '../saved-roads';

const PLACES_PER_PAGE = 256;

export async function selectRegions(db: Sqlite): Promise<MapRegion[]> {
  const rows = await db.select<{ region: string }>(
    `SELECT region FROM map_regions ORDER BY region ->> 'tripId', region ->> 'stretch'`,
  );
  return rows.map(({ region }) => JSON.parse(region));
}

export function batchIdsOf(regions: readonly MapRegion[]): string[] {
  return [...new Set(regions.flatMap(region => region.places).map(batch => batch.id))].sort();
}

/** Stands for all the places that some regions have saved. */
function placeIndexKey(regions: readonly MapRegion[]): number {
  const { build, cells } = cellsInUse(regions);
  return CRC32.str([INDEX_PAGES_VERSION, build, [...cells].sort(), batchIdsOf(regions)].join());
}

/** Writes the changed regions, and erases the regions, cells and places that `all` no longer has. */
export function saveRegions(
  db: Sqlite,
  all: readonly MapRegion[],
  changed: MapRegion[],
): Promise<void> {
  const ids = (items: readonly { id: string }[]): string =>
    JSON.stringify(items.map(({ id }) => id));
  return db.write([
    ['DELETE FROM map_regions WHERE id NOT IN (SELECT value FROM json_each(?))', [ids(all)]],
    deleteOtherCells(cellsOf(all.flatMap(region => region.boxes))),
    [
      'DELETE FROM map_places WHERE id NOT IN (SELECT value FROM json_each(?))',
      [ids(all.flatMap(region => region.places))],
    ],
    ['DELETE FROM place_index WHERE key != ?', [placeIndexKey(all)]],
    [
      `INSERT OR REPLACE INTO map_regions (id, region) SELECT value ->> 'id', value FROM json_each(?)`,
      [JSON.stringify(changed)],
    ],
  ]);
}

/** A batch as pages of JSON. SQLite cuts it up on its own thread, so no long text is parsed on ours. */
export async function selectPlacePages(db: Sqlite, batchId: string): Promise<string[]> {
  const rows = await db.select<{ page: string }>(
    `SELECT '[' || group_concat(place.value) || ']' AS page
     FROM map_places, json_each(map_places.places) AS place
     WHERE map_places.id = ? GROUP BY place.key / ${PLACES_PER_PAGE}`,
    [batchId],
  );
  return rows.map(({ page }) => page);
}

/** None unless the index is of just these regions' places. */
export async function selectIndexPages(
  db: Sqlite,
  regions: readonly MapRegion[],
): Promise<string[]> {
  const rows = await db.select<{ json: string }>(
    'SELECT json FROM place_index WHERE key = ? ORDER BY page',
    [placeIndexKey(regions)],
  );
  return rows.map(({ json }) => json);
}

/** Stores nothing when the `indexed` regions' places are no longer those of the `present` ones. */
export async function saveIndexPages(
  db: Sqlite,
  pages: string[],
  { indexed, present }: Record<'indexed' | 'present', readonly MapRegion[]>,
): Promise<void> {
  const key = placeIndexKey(indexed);
  if (key === placeIndexKey(present)) {
    await db.write([
      ['DELETE FROM place_index'],
      ...pages.map((json, page): Statement => [
        'INSERT INTO place_index (page, key, json) VALUES (?, ?, ?)',
        [page, key, json],
      ]),
    ]);
  }
}
