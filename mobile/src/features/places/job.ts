import { MAX_POINTS_PER_REVERSE } from '@sulear/core/contract';
import type { Lodging, Point, Stop } from '@sulear/core/records';
import type { Library } from '../../data/db/library-index';
import type { RecordBook } from '../../data/db/record-book';
import { startNetworkJob } from '../../data/network-job';
import type { Attach } from '../../data/workspace';
import { fetchPlacesAt } from './api';
import { pointKey, useKnownPoints, type KnownPoints } from './store';

interface Incomplete {
  kind: 'stop' | 'lodging';
  record: Stop | Lodging;
}

function findIncomplete(library: Library): Incomplete[] {
  const lacking = ({ name, countryCode }: Stop | Lodging): boolean => !name || !countryCode;
  return Object.values(library).flatMap(({ stops, lodgings }) => [
    ...stops.filter(lacking).map((record): Incomplete => ({ kind: 'stop', record })),
    ...lodgings.filter(lacking).map((record): Incomplete => ({ kind: 'lodging', record })),
  ]);
}

function findCompletions(library: Library, known: KnownPoints): Incomplete[] {
  return findIncomplete(library).flatMap(({ kind, record }) => {
    const answer = known.get(pointKey(record));
    const name = record.name || (answer?.name ?? '');
    const countryCode = record.countryCode ?? answer?.countryCode ?? null;
    const adds = name !== record.name || countryCode !== record.countryCode;
    return adds ? [{ kind, record: { ...record, name, countryCode } }] : [];
  });
}

/** Gives stops and lodging the country and name that they lack, and never replaces one. */
export async function completePlaces(
  book: RecordBook,
  known: KnownPoints,
  signal: AbortSignal,
): Promise<void> {
  let points: Point[];
  do {
    points = findIncomplete(book.library)
      .map(({ record }) => record)
      .filter(point => !known.has(pointKey(point)))
      .slice(0, MAX_POINTS_PER_REVERSE);
    if (points.length > 0) {
      const answers = await fetchPlacesAt(points, signal);
      points.forEach((point, index) => known.set(pointKey(point), answers[index]!));
    }
    if (findCompletions(book.library, known).length > 0) {
      // Found again inside the edit, since the traveller may have moved or renamed one meanwhile.
      await book.amend((edit, library) =>
        findCompletions(library, known).forEach(({ kind, record }) =>
          edit.put(kind, record.id, record),
        ),
      );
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
