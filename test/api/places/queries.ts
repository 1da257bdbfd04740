import { readFileSync } from 'node:fs';
import { straightLineKm } from '@sulear/core/geo';

/** Search queries, each with a test of whether a place is the one intended. */
export function readQueries(set: 'tuned' | 'held-out') {
  const lines = readFileSync(new URL(`queries-${set}.txt`, import.meta.url), 'utf8').split('\n');
  return lines
    .filter(line => line && !line.startsWith('#'))
    .map(line => {
      const [q, ...points] = line.split(' | ');
      const [[lat, lon, withinKm = 25], near] = points.map(point => point.split(' ').map(Number));
      return {
        query: { q, ...(near && { lat: near[0], lon: near[1] }) },
        isIntended: place => Boolean(place) && straightLineKm(place, { lat, lon }) <= withinKm,
      };
    });
}
