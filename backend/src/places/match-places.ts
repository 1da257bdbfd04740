import { PLACE_KINDS, type MatchRequest } from '@sulear/core/contract';
import { matchNames } from '@sulear/core/written-trip';
import { giveWay } from '../fair/caller.ts';
import type { PlacesService } from './places.service.ts';

/** The matches as JSON. It gives way between searches. */
export async function matchPlaces(
  places: PlacesService,
  request: MatchRequest,
  hangUp: AbortSignal,
): Promise<Buffer> {
  const steps = matchNames(
    (q, options) => places.match(q, { ...options, kinds: PLACE_KINDS }),
    request,
  );
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return Buffer.from(JSON.stringify(step.value));
    }
    await giveWay(hangUp);
  }
}
