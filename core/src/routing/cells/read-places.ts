import { PLACE_KINDS, type PlaceKind } from '../../contract/index.ts';
import type { Bbox, LonLat } from '../../geo/index.ts';
import { PlaceFinder } from '../place-finder.ts';
import type { Steps } from '../../steps/index.ts';
import { UNITS_PER_DEGREE, type SavedPlace } from './contents.ts';
import { cellBox, cellsIn, type CellId } from './grid.ts';
import type { Section } from './sections.ts';

/** Each kind from south to north. */
export type PlacesByKind = Map<PlaceKind, SavedPlace[]>;

const PER_STEP = 1024;

export function* readPlaces(
  { text, columns }: Section<'places'>,
  cell: CellId,
): Steps<PlacesByKind> {
  const [counts, xs, northings, populations, territories] = columns;
  const [west, south] = cellBox(cell);
  const places: PlacesByKind = new Map();
  let index = 0;
  let y = south * UNITS_PER_DEGREE;
  for (const [code, kind] of PLACE_KINDS.entries()) {
    const run: SavedPlace[] = [];
    for (const end = index + (counts![code] ?? 0); index < end; index++) {
      const territory = text.territories[territories![index]!]!;
      y += northings![index]!;
      run.push({
        name: text.names[index]!,
        lat: y / UNITS_PER_DEGREE,
        lon: (west * UNITS_PER_DEGREE + xs![index]!) / UNITS_PER_DEGREE,
        countryCode: territory[0],
        kind,
        region: territory[1],
        population: populations![index]!,
        ...text.famous?.[index],
      });
      if (index % PER_STEP === 0) {
        yield;
      }
    }
    places.set(kind, run);
  }
  return places;
}

/** The places of the cells round a leg. */
export class CellPlaces extends PlaceFinder<SavedPlace> {
  readonly cells = new Map<CellId, PlacesByKind | null>();

  protected visitBox(
    box: Bbox,
    kinds: readonly PlaceKind[],
    visit: (place: SavedPlace) => void,
  ): void {
    const [west, south, east, north] = box;
    for (const cell of cellsIn(box)) {
      for (const kind of kinds) {
        const run = this.cells.get(cell)?.get(kind) ?? [];
        for (let index = 0; index < run.length && run[index]!.lat <= north; index++) {
          const place = run[index]!;
          if (place.lat >= south && place.lon >= west && place.lon <= east) {
            visit(place);
          }
        }
      }
    }
  }

  protected positionOf({ lon, lat }: SavedPlace): LonLat {
    return [lon, lat];
  }

  protected placeAt(place: SavedPlace): SavedPlace {
    const { name, lat, lon, countryCode, kind, region, population } = place;
    return { name, lat, lon, countryCode, kind, region, population };
  }
}

export function* readCountryAt(
  { text: { probe, countries }, columns }: Section<'countries'>,
  cell: CellId,
  [lon, lat]: LonLat,
): Steps<string | null> {
  // All is measured from the probe.
  const [west, south] = cellBox(cell);
  const pointX = (lon - west) * UNITS_PER_DEGREE - probe[0];
  const pointY = (lat - south) * UNITS_PER_DEGREE - probe[1];
  for (const [country, borders] of columns.entries()) {
    let isInside = countries[country]![1];
    for (let at = 0; at < borders.length;) {
      const count = borders[at++]!;
      let x = borders[at++]! - probe[0];
      let y = borders[at++]! - probe[1];
      for (let vertex = 1; vertex < count; vertex++) {
        const dx = borders[at++]!;
        const dy = borders[at++]!;
        const straddlesWay = pointX * y > pointY * x !== pointX * (y + dy) > pointY * (x + dx);
        if (straddlesWay && dy * x > dx * y !== dy * (x - pointX) > dx * (y - pointY)) {
          isInside = !isInside;
        }
        x += dx;
        y += dy;
        if (vertex % PER_STEP === 0) {
          yield;
        }
      }
    }
    if (isInside) {
      return countries[country]![0];
    }
  }
  return countries.at(-1)?.[0] ?? null;
}
