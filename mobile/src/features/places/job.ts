import { MAX_POINTS_PER_REVERSE } from '@sulear/core/contract';
import { pointKey } from '@sulear/core/itinerary';
import type { Lodging, Point, Stop } from '@sulear/core/records';
import { awaitingGeocoding } from '@sulear/core/sync';
import type { RecordBook } from '../../data/db/record-book';
import { startNetworkJob } from '../../data/network-job';
import type { Attach } from '../../data/workspace';
import { fetchPlacesAt } from './api';
import { useKnownPoints, type KnownPoints } from './store';

function findIncomplete({ library, records }: RecordBook): (Stop | Lodging)[] {
  return Object.values(library)
    .flatMap(({ stops, lodgings }) => [...stops, ...lodgings])
    .filter(({ id }) => awaitingGeocoding(records.get(id)!).length > 0);
}

/** Gives stops and lodging the country and name that are blank or only guessed. */
export async function completePlaces(
  book: RecordBook,
  known: KnownPoints,
  signal: AbortSignal,
): Promise<void> {
  let points: Point[];
  do {
    points = findIncomplete(book)
      .filter(point => !known.has(pointKey(point)))
      .slice(0, MAX_POINTS_PER_REVERSE);
    if (points.length > 0) {
      const answers = await fetchPlacesAt(points, signal);
      points.forEach((point, index) => known.set(pointKey(point), answers[index]!));
    }
    // Found again inside the edit, since the traveller may have moved or renamed one meanwhile.
    await book.edit(edit =>
      findIncomplete(book).forEach(place =>
        edit.geocode(place.id, known.get(pointKey(place)) ?? {}),
      ),
    );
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
