import { decodePolyline, encodePolyline } from '@sulear/core/geo';
import { followLines, withWays } from '@sulear/core/imported-trip';
import { isSameValue, pointSchema, type Stop } from '@sulear/core/records';
import type { ImportedStop } from '@sulear/core/route-file';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { RecordBook } from '../../data/db/record-book';
import { startNetworkJob, type NetworkJob } from '../../data/network-job';
import { workspace, type Attach, type Workspace } from '../../data/workspace';
import { reportError } from '../../platform/crash-reports';
import { preference, type Preference } from '../../platform/preferences';
import { fetchLegs, keepLegs } from '../legs';

// A line that was saved with no signal is held by its bends, which can lead off its road. Its stop
// cannot tell that, so the line waits on this phone until the server can be asked.

const waitingLineSchema = z.object({
  tripId: z.string(),
  stopId: z.string(),
  nextStopId: z.string(),
  from: pointSchema,
  to: pointSchema,
  polyline: z.string(),
  /** That of the way that stands in for it. Null if it had no bends. */
  outline: z.string().nullable(),
});
type WaitingLine = z.infer<typeof waitingLineSchema>;

let job: NetworkJob | undefined;
const inTurn = pLimit(1);

function waitingLines(userId: string): Preference<WaitingLine[]> {
  return preference(`lines.${userId}`, waitingLineSchema.array());
}

function changeWaiting(
  userId: string,
  change: (lines: WaitingLine[]) => WaitingLine[],
): Promise<void> {
  const waiting = waitingLines(userId);
  return inTurn(async () => waiting.save(change((await waiting.read()) ?? [])));
}

/** `saved` has the record that each stop has become. */
export async function followLater(stops: ImportedStop[], saved: readonly Stop[]): Promise<void> {
  const lines = stops.flatMap((from, index): WaitingLine | [] => {
    const to = stops[index + 1];
    return from.line && !from.isFollowed && to
      ? {
          tripId: saved[index]!.tripId,
          stopId: saved[index]!.id,
          nextStopId: saved[index + 1]!.id,
          from: pointSchema.parse(from),
          to: pointSchema.parse(to),
          polyline: encodePolyline(from.line),
          outline: from.via?.length ? (saved[index]!.way?.outline ?? null) : null,
        }
      : [];
  });
  if (lines.length > 0) {
    // The trip is saved by now, so a failure here must not have it saved again.
    await changeWaiting(workspace().userId, earlier => [...earlier, ...lines]).catch(reportError);
    void job?.wake();
  }
}

/** False once anybody has chosen another way for the leg, or deleted its stop. */
function isWanted(library: RecordBook['library'], line: WaitingLine): boolean {
  const stop = library[line.tripId]?.stops.find(({ id }) => id === line.stopId);
  return stop !== undefined && (stop.way?.outline ?? null) === line.outline;
}

async function follow(book: RecordBook, line: WaitingLine, signal: AbortSignal): Promise<void> {
  const { tripId, stopId, nextStopId, from, to, polyline } = line;
  const ends = [{ ...from, line: decodePolyline(polyline) }, to];
  const { stops, answers } = await followLines(
    ends.map(end => ({ ...end, name: '', nights: null })),
    book.library[tripId]!.trip,
    pairs => fetchLegs(pairs, signal),
  );
  const { way } = withWays(stops)[0]!;
  await keepLegs([...answers]);
  await book.edit(edit => {
    if (stops[0]!.isFollowed && isWanted(book.library, line)) {
      edit.amend('stop', stopId, { way: way ? { ...way, nextStopId } : null });
    }
  });
}

async function followWaiting({ userId, book }: Workspace, signal: AbortSignal): Promise<void> {
  for (const line of (await waitingLines(userId).read()) ?? []) {
    if (isWanted(book.library, line)) {
      await follow(book, line, signal);
    }
    // A deleted trip may yet be restored.
    if (!book.deletedTrips[line.tripId]) {
      await changeWaiting(userId, lines => lines.filter(other => !isSameValue(other, line)));
    }
  }
}

export const attachImportedLines: Attach = opened => {
  const { book } = opened;
  const { wake, stop } = (job = startNetworkJob(signal => followWaiting(opened, signal)));
  let deletedIds = Object.keys(book.deletedTrips);
  const unsubscribe = book.subscribe(() => {
    if (deletedIds.some(id => !book.deletedTrips[id])) {
      void wake();
    }
    deletedIds = Object.keys(book.deletedTrips);
  });
  return () => {
    unsubscribe();
    return stop();
  };
};
