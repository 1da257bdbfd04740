import { readFileSync } from 'node:fs';
import { sharedPath } from './shared.ts';

/** Road distances, and some driving times, as travellers and atlases published them. */
export function publishedLegs() {
  const csv = readFileSync(sharedPath('reference/road-distances.csv'), 'utf8');
  return csv
    .trim()
    .split('\n')
    .slice(1)
    .map(row => {
      const [from, fromCountry, fromLat, fromLon, to, toCountry, toLat, toLon, km, hours] =
        row.split(',');
      return {
        name: `${from} to ${to}`,
        countries: [fromCountry, toCountry],
        pair: {
          from: { lat: Number(fromLat), lon: Number(fromLon) },
          to: { lat: Number(toLat), lon: Number(toLon) },
        },
        km: Number(km),
        hours: hours ? Number(hours) : null,
      };
    });
}
