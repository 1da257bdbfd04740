import { MAX_POINTS_PER_REVERSE } from '@sulear/core/contract';
import { pointKey } from '@sulear/core/itinerary';
import type { Lodging, Point, Stop } from '@sulear/core/records';
import { Pacer } from '@sulear/core/steps';
import { awaitingGeocoding } from '@sulear/core/sync';
import { chunk } from 'es-toolkit/array/chunk';
import type { RecordBook } from '../../data/db/record-book';
import { RECORDS_PER_EDIT } from '../../data/db/record-edit';
import { startNetworkJob } from '../../data/network-job';
import type { Attach } from '../../data/workspace';
import { fetchPlacesAt } from './api';
import { useKnownPoints, type KnownPoints } from './store';

function findIncomplete({ library, records }: RecordBook): (Stop | Lodging)[] {
  return Object.values(library)
    .flatMap(({ stops, lodgings }) => [...stops, ...lodgings])
    .filter(({ id }) => awaitingGeocoding(records.get(id)!).length > 0);
}

/** Each is read again inside the edit, since the traveller may have moved or deleted it meanwhile. */
function fillIn(book: RecordBook, places: (Stop | Lodging)[], known: KnownPoints): Promise<void> {
  return book.edit((edit, library) => {
    for (const { id, tripId } of places) {
      const record = book.records.get(id);
      if (record && !record.deleted && tripId in library) {
        edit.geocode(id, known.get(pointKey(record.body as Point)) ?? {});
      }
    }
  });
}

/** Gives stops and lodging the country and name that are blank or only guessed. */
export async function completePlaces(
  book: RecordBook,
  known: KnownPoints,
  signal: AbortSignal,
): Promise<void> {
  const pacer = new Pacer();
  let points: Point[];
  do {
    const incomplete = findIncomplete(book);
    points = incomplete
      .filter(point => !known.has(pointKey(point)))
      .slice(0, MAX_POINTS_PER_REVERSE);
    if (points.length > 0) {
      const answers = await fetchPlacesAt(points, signal);
      points.forEach((point, index) => known.set(pointKey(point), answers[index]!));
    }
    const answered = incomplete.filter(place => known.has(pointKey(place)));
    for (const places of chunk(answered, RECORDS_PER_EDIT)) {
      await fillIn(book, places, known);
      await pacer.rest();
    }
  } while (points.length === MAX_POINTS_PER_REVERSE);
}

export const attachPlaces: Attach = ({ book }) => {
  const known: KnownPoints = new Map();
  const job = startNetworkJob(async signal => {
    await completePlaces(book, known, signal);
    useKnownPoints.setState(new Map(known), true);
  });
  const unsubscribe = book.subscribe(job.wake);
  return async () => {
    unsubscribe();
    await job.stop();
    useKnownPoints.setState(new Map(), true);
  };
};
