import type { Point } from '@sulear/core/records';
import { create } from 'zustand';
import type { DrawnRoute } from '../../../components/map/route-shapes';
import { navigationRef } from '../../../platform/navigation-ref';
import type { PickedPlace, SearchOrigin } from '../search';

export interface PlaceRequest {
  /** What a screen reader calls the screen. */
  title: string;
  itinerary?: DrawnRoute;
  /** Where the map opens. */
  around?: Point;
  /** What a search leans towards when the map opens on the whole route. */
  near?: SearchOrigin;
  /** The stops that the place may go among; by default, all of the itinerary's. */
  among?: Point[];
}

type OpenRequest = PlaceRequest & { resolve: (place: PickedPlace | null) => void };

/** Kept beside the navigation state, which must stay serializable. */
export const usePlaceRequest = create<OpenRequest | null>(() => null);

/** Has the traveller pick one place by search, coordinates or a tap. Null if they go back. */
export function pickPlace(request: PlaceRequest): Promise<PickedPlace | null> {
  usePlaceRequest.getState()?.resolve(null);
  return new Promise(resolve => {
    usePlaceRequest.setState({ ...request, resolve }, true);
    navigationRef.navigate('PlacePicker');
  });
}
