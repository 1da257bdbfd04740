import type { Place } from '@sulear/core/contract';
import type { Bbox } from '@sulear/core/geo';
import type { TripView } from '@sulear/core/itinerary';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import type { MapView, Overlay } from '../../platform/map/types';

export type { TripView };

export const TRIP_SEGMENTS = ['route', 'costs', 'lodging', 'vehicle'] as const;
export type TripSegment = (typeof TRIP_SEGMENTS)[number];

export const ROUTE_LISTS = ['countries', 'days'] as const;
export type RouteList = (typeof ROUTE_LISTS)[number];

export interface SegmentProps extends TripView {
  /** Frames a place on the map, lowering the drawer if it hides it. */
  onShowOnMap: (focus: Bbox) => void;
}

export interface MapContext extends SegmentProps {
  segment: TripSegment;
}

/** What a feature adds to the trip's map. */
export interface MapExtra {
  /** Always the same ids, with empty data to hide one. */
  overlays: Overlay[];
  /** Likewise, under the route. */
  underlays?: Overlay[];
  onView?: (view: MapView) => void;
  /** Tells whether it took the tap, which otherwise offers a new stop. */
  onPress?: (features: Feature[]) => boolean;
  /** Its own place under a tap that nothing took, to offer instead of the bare point. */
  placeAt?: (features: Feature[]) => Place | undefined;
  button?: ReactNode;
}
