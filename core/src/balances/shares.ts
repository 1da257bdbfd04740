import { uniq } from 'es-toolkit/array/uniq';
import type { ExpenseBody } from '../records/index.ts';
import { travellerOf, type Party, type Traveller } from './party.ts';

export type Split = Pick<ExpenseBody, 'payerId' | 'sharerIds'>;

export const NO_SPLIT: Split = { payerId: null, sharerIds: [] };

/** What a new expense takes unasked. Someone who travels alone splits nothing. */
export function usualSplit({ present }: Party, payer: Traveller | undefined): Split {
  return present.some(traveller => traveller !== payer)
    ? { payerId: payer?.id ?? null, sharerIds: present.map(({ id }) => id) }
    : NO_SPLIT;
}

/** Under the ids that those people have now, each once. Null when the expense is not split. */
export function splitOf(
  party: Party,
  { payerId, sharerIds }: Split,
): (Split & { payerId: string }) | null {
  return payerId && sharerIds.length > 0
    ? {
        payerId: travellerOf(party, payerId).id,
        sharerIds: uniq(sharerIds.map(id => travellerOf(party, id).id)),
      }
    : null;
}

/** Each sharer's centavos. The odd ones go to the payer, and then on down the list. */
export function sharesOf(centavos: number, { payerId, sharerIds }: Split): number[] {
  const count = sharerIds.length;
  const first = Math.max(0, sharerIds.indexOf(payerId ?? ''));
  const odd = centavos % count;
  return sharerIds.map(
    (_, index) => (centavos - odd) / count + Number((index - first + count) % count < odd),
  );
}
