import type { Place, PlaceKind } from '@sulear/core/contract';
import { toLonLat } from '@sulear/core/geo';
import { FILLERS, foldWords, GENERICS } from '@sulear/core/places';
import type { PlaceIndex } from './place-index.ts';

const SERVICE_KINDS: PlaceKind[] = ['fuel', 'campsite'];
const NEAR = FILLERS.union(new Set('em no na en in near perto cerca'.split(' ')));
const WITHIN_KM = 20;

/** Reads "camping em Ushuaia" as a kind of service and where it is wanted. */
export function readServiceQuery(query: string): { kind: PlaceKind; where: string } | null {
  const [first = '', ...rest] = foldWords(query);
  const kind = GENERICS.get(first.replace(/s$/, ''))?.find(one => SERVICE_KINDS.includes(one));
  const start = rest.findIndex(word => !NEAR.has(word));
  return kind && start >= 0 ? { kind, where: rest.slice(start).join(' ') } : null;
}

/** Nearest first. One with no name goes by its town's. */
export function servicesNear(
  index: PlaceIndex,
  centre: Place,
  kind: PlaceKind,
  limit: number,
): Place[] {
  return index
    .around(toLonLat(centre), WITHIN_KM, [kind])
    .slice(0, limit)
    .map(service => ({ ...service, name: service.name || centre.name }));
}
