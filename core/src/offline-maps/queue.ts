import { withBoxes, type MapRegion } from './region.ts';
import type { StretchMap } from './trip-maps.ts';

/** The stretch's region, made if need be, with all that it lacks waiting to be fetched. */
export function queuedRegion(
  tripId: string,
  { index, stretch, region, kept, missing, newRoad }: StretchMap,
  newId: () => string,
): MapRegion {
  const batches = newRoad ? [{ id: newId(), polyline: newRoad }] : [];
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
      places: [...(region?.places ?? []), ...batches],
    },
    [...kept, ...missing.map(box => ({ ...box, saved: false }))],
  );
}
