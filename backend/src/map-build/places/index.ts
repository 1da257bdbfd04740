import { bboxOf, toLonLat } from '@sulear/core/geo';
import { COUNTRY_NAMES } from '@sulear/core/places';
import { countryAt } from '../../countries/index.ts';
import { PLACE_INDEX_VERSION, writePlaceFile } from '../../places/place-file.ts';
import type { MapPart, PartJob } from '../part.ts';
import { readGeoNames } from './geonames.ts';
import { withGeoNames, withoutDuplicates } from './merge.ts';
import { readMappedPlaces } from './osm-places.ts';

export const placesPart: MapPart = {
  kind: 'places',
  suffix: `-v${PLACE_INDEX_VERSION}`,
  label: 'place index',
  build: buildPlaceIndex,
};

/**
 * Writes the place index of an .osm.pbf. GeoNames adds the towns of all South America, so that a
 * stop beyond a small extract can still be found, and those of whatever else the extract covers.
 */
async function buildPlaceIndex({ extract, out, report }: PartJob): Promise<void> {
  const mapped = (await readMappedPlaces(extract, report)).map(place =>
    Object.assign(place, { countryCode: countryAt(place.lon, place.lat), region: null }),
  );
  report('adding towns from GeoNames, and indexing names');
  const box = bboxOf(mapped.map(toLonLat));
  const mappedCountries = new Set(mapped.map(place => place.countryCode));
  const towns = await readGeoNames(
    [...Object.keys(COUNTRY_NAMES), ...mappedCountries].filter(code => code !== null),
    (countryCode, lon, lat) =>
      countryCode in COUNTRY_NAMES ||
      (box !== null &&
        mappedCountries.has(countryCode) &&
        lon >= box[0] &&
        lat >= box[1] &&
        lon <= box[2] &&
        lat <= box[3]),
  );
  await writePlaceFile(out, withGeoNames(withoutDuplicates(mapped), towns));
}
