import { readFileSync } from 'node:fs';
import type { TestUser } from './api.ts';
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

/** The published legs that the API finds a road for, and how far off it is on each, as a share. */
export async function routePublishedLegs(traveller: TestUser) {
  const routed = [];
  for (const published of publishedLegs()) {
    const { body } = await traveller.post('/routes/legs', {
      vehicle: 'car',
      pairs: [published.pair],
    });
    routed.push({ ...published, ...body.legs[0] });
  }
  const legs = routed.filter(leg => leg.state === 'ok');
  return {
    legs,
    coverage: legs.length / routed.length,
    kmErrors: legs.map(({ distanceKm, km }) => Math.abs(distanceKm / km - 1)),
    timeErrors: legs
      .filter(leg => leg.hours)
      .map(({ durationMin, hours }) => Math.abs(durationMin / 60 / hours - 1)),
  };
}

export function shareWithin(errors: number[], limit: number) {
  return errors.filter(error => error <= limit).length / errors.length;
}
