import { z } from 'zod';

/** A list that leaves out the kinds that a later server may send and this version does not know. */
export function listOfKnownKinds<Item>(
  item: z.ZodType<Item>,
  kinds: readonly unknown[],
): z.ZodType<Item[]> {
  return z.preprocess(
    list => (Array.isArray(list) ? list.filter(each => kinds.includes(each?.kind)) : list),
    z.array(item),
  );
}
