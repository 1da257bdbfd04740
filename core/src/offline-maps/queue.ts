import { withBoxes, type MapRegion } from './region.ts';
import type { StretchMap } from './trip-maps.ts';

/** The stretch's region, made if need be, with all that it lacks waiting to be fetched. */
export function queuedRegion(
  tripId: string,
  { index, stretch, region, kept, missing }: StretchMap,
  newId: () => string,
): MapRegion {
  return withBoxes(
    {
      id: region?.id ?? newId(),
      tripId,
      countryCode: stretch.countryCode,
      stretch: index,
      sizeMB: region?.sizeMB ?? 0,
      state: 'queued',
      reason: null,
      mobileDataAllowed: false,
      places: region?.places ?? [],
    },
    [...kept, ...missing.map(box => ({ ...box, saved: false }))],
  );
}
