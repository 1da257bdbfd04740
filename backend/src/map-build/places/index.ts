import { bboxOf, toLonLat } from '@sulear/core/geo';
import { COUNTRY_NAMES } from '@sulear/core/places';
import { countryAt } from '../../countries/index.ts';
import { writePlaceFile } from '../../places/place-file.ts';
import { readGeoNames } from './geonames.ts';
import { withGeoNames, withoutDuplicates } from './merge.ts';
import { readMappedPlaces } from './osm-places.ts';

export { PLACE_INDEX_VERSION } from '../../places/place-file.ts';

/**
 * Writes the place index of an .osm.pbf. GeoNames adds the towns of all South America, so that a
 * stop beyond a small extract can still be found, and those of whatever else the extract covers.
 */
export async function buildPlaceIndex(
  extract: string,
  outFile: string,
): Promise<{ places: number }> {
  const mapped = (await readMappedPlaces(extract)).map(place =>
    Object.assign(place, { countryCode: countryAt(place.lon, place.lat), region: null }),
  );
  const box = bboxOf(mapped.map(toLonLat));
  const mappedCountries = new Set(mapped.map(place => place.countryCode));
  const towns = await readGeoNames(
    (countryCode, lon, lat) =>
      countryCode in COUNTRY_NAMES ||
      (box !== null &&
        mappedCountries.has(countryCode) &&
        lon >= box[0] &&
        lat >= box[1] &&
        lon <= box[2] &&
        lat <= box[3]),
  );
  const places = withGeoNames(withoutDuplicates(mapped), towns);
  await writePlaceFile(outFile, places);
  return { places: places.length };
}
