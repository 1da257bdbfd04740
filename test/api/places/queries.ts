import { readFileSync } from 'node:fs';
import { straightLineKm } from '@sulear/core/geo';

function readParagraphs(name: string) {
  const text = readFileSync(new URL(`${name}.txt`, import.meta.url), 'utf8');
  return text.split('\n\n').map(paragraph =>
    paragraph
      .split('\n')
      .filter(line => line && !line.startsWith('#'))
      .map(line => {
        const [q, ...points] = line.split(' | ');
        const [intended, near] = points.map(point => point.split(' ').map(Number));
        return { q, intended, near };
      }),
  );
}

function toSearch({ q, intended: [lat, lon, withinKm = 25], near }) {
  return {
    query: { q, ...(near && { lat: near[0], lon: near[1] }) },
    isIntended: place => Boolean(place) && straightLineKm(place, { lat, lon }) <= withinKm,
  };
}

/** Search queries, each with a test of whether a place is the one intended. */
export function readQueries(set: 'tuned' | 'held-out' | 'plans' | 'uruguay') {
  return readParagraphs(`queries-${set}`).flat().map(toSearch);
}

/** The same for the stops of some trips but their first, each with the stop before it. */
export function readTrips(set: 'tuned' | 'held-out') {
  return readParagraphs(`trips-${set}`).flatMap(stops =>
    stops.slice(1).map((stop, before) => toSearch({ ...stop, near: stops[before].intended })),
  );
}
