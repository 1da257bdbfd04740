import { toLonLat } from '@sulear/core/geo';
import { foldName, placeKey, type Gazetteer } from '@sulear/core/places';
import { cellAt, cellBox, type CellId, type SavedPlace } from '@sulear/core/routing';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { PlaceIndex } from '../../places/place-index.ts';

type Renown = Pick<SavedPlace, 'fame' | 'aliases'>;

/** The other names of the well-known places, which only the index of names keeps. */
function renownByKey({ index, placeAt }: Gazetteer): Map<string, Renown> {
  const { starts, items } = index.wordsOfEntry;
  const renown = new Map<string, Renown>();
  index.placeOfEntry.forEach((position, entry) => {
    const place = placeAt(position);
    const ids = place.fame ? [...items.subarray(starts[entry], starts[entry + 1])] : [];
    const name = ids.map(id => index.words[id]).join(' ');
    if (name && name !== foldName(place.name)) {
      const key = placeKey(place);
      renown.set(key, { aliases: [...(renown.get(key)?.aliases ?? []), name] });
    }
  });
  return renown;
}

/**
 * The places that a phone saves with each cell. The highlights are among them, so that it ranks
 * them as the server does. The smallest neighbourhoods are too many to be worth their room.
 */
export function placesByCell(index: PlaceIndex): (cell: CellId) => SavedPlace[] {
  const renown = renownByKey(index.gazetteer);
  const unmapped: SavedPlace[] = [];
  for (const highlight of HIGHLIGHTS) {
    const { name, kind, fame, aliases = [] } = highlight;
    const twin = index.twinOf(highlight);
    if (twin) {
      const others = [name, ...aliases].filter(other => other !== twin.name);
      renown.set(placeKey(twin), { fame, aliases: others });
    } else {
      // As a town or a pass it would be on the phone's legs, and not on the server's.
      unmapped.push({ ...highlight, kind: kind === 'park' ? kind : 'sight', population: 0 });
    }
  }
  return cell =>
    [...index.inBox(cellBox(cell)), ...unmapped]
      .filter(place => cellAt(toLonLat(place)) === cell)
      .filter(({ kind, fame }) => kind !== 'neighbourhood' || fame)
      .map(place => ({ ...place, ...renown.get(placeKey(place)) }));
}
