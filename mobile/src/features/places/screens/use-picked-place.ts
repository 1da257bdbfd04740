import { PLACE_KINDS, type Place } from '@sulear/core/contract';
import { straightLineKm, toLonLat } from '@sulear/core/geo';
import type { PlannedStop } from '@sulear/core/itinerary';
import { nearestTown, type PlaceGrid } from '@sulear/core/places';
import type { Point } from '@sulear/core/records';
import { useQuery } from '@tanstack/react-query';
import { minBy } from 'es-toolkit/array/minBy';
import { useState } from 'react';
import { NEIGHBOURS_WITHIN_KM, placeAtQuery } from '../nearby';
import type { PickedPlace } from '../search';

interface Picking {
  place: PickedPlace;
  isNaming: boolean;
  isAtSea: boolean;
  /** Its country is only that of a neighbour. */
  isInDoubt: boolean;
  /** Set once the server is late, and from then on, so that the card does not shift. */
  pickCountry: ((countryCode: string) => void) | null;
}

const HOME_COUNTRY = 'BR';

/** That of the nearest saved place or stop. */
function guessCountry(point: Point, saved: PlaceGrid, stops: PlannedStop[]): string {
  const neighbours = [
    ...saved.around(toLonLat(point), NEIGHBOURS_WITHIN_KM, PLACE_KINDS),
    ...stops.map(({ stop, countryCode }) => ({ ...stop, countryCode })),
  ].filter(({ countryCode }) => countryCode);
  return minBy(neighbours, other => straightLineKm(other, point))?.countryCode ?? HOME_COUNTRY;
}

/** A search's result as it is, or a bare point with the best name and country to be had so far. */
export function usePickedPlace(spot: Place | Point, stops: PlannedStop[]): Picking {
  const found = 'name' in spot ? spot : null;
  const { data, isLoading } = useQuery({ ...placeAtQuery(spot), enabled: !found });
  const [choice, setChoice] = useState<{ spot: Point; countryCode: string }>();

  const known = found ?? data?.answer;
  const saved = known ? undefined : data?.saved;
  const picked = choice?.spot === spot ? choice.countryCode : null;
  const countryCode =
    picked ??
    (saved ? (data?.savedCountry ?? guessCountry(spot, saved, stops)) : known?.countryCode);
  const town = saved && countryCode ? nearestTown(saved, toLonLat(spot), countryCode) : known;
  return {
    place: {
      lat: spot.lat,
      lon: spot.lon,
      name: town?.name ?? '',
      countryCode: countryCode ?? null,
      isCountryGuessed: Boolean(saved && !picked),
      kind: found?.kind,
    },
    isNaming: isLoading,
    isAtSea: data?.answer?.countryCode === null,
    isInDoubt: Boolean(saved && !picked && !data?.savedCountry),
    pickCountry: data?.saved ? code => setChoice({ spot, countryCode: code }) : null,
  };
}
