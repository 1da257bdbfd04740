import { appendFile, open } from 'node:fs/promises';
import { z } from 'zod';

const when = z.object({ at: z.iso.datetime({ offset: true }), id: z.guid() });

const deletionSchema = z.discriminatedUnion('kind', [
  when.extend({ kind: z.enum(['account', 'post', 'reply']) }),
  // `id` is the account that the trip was taken from.
  when.extend({ kind: z.enum(['erased', 'removed']), tripId: z.guid() }),
]);
export type Deletion = z.infer<typeof deletionSchema>;

/** Empty, or cut short by a crash. What it was to hold stayed in the database, and was written again. */
const UNFINISHED_LINE = /^(\{[^}]*)?$/;

/** A line starts with its line break, so that one cut short never spoils the next. */
export function appendDeletions(file: string, deletions: Deletion[]): Promise<void> {
  const text = deletions.map(deletion => `\n${JSON.stringify(deletion)}`).join('');
  return appendFile(file, text, { flush: true, mode: 0o600 });
}

export async function readDeletions(file: string): Promise<Deletion[]> {
  const deletions: Deletion[] = [];
  let number = 0;
  for await (const line of (await open(file)).readLines()) {
    number++;
    try {
      if (!UNFINISHED_LINE.test(line.trim())) {
        deletions.push(deletionSchema.parse(JSON.parse(line.trim())));
      }
    } catch {
      throw new Error(`Line ${number} of ${file} is not a deletion as the API writes one.`);
    }
  }
  return deletions;
}
