import type { Place } from '@sulear/core/contract';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import type { Overlay } from '../../platform/map/types';
import type { SegmentProps } from './screens/segment-props';
import type { TripSegment } from './screens/show-trip';

export interface MapContext extends SegmentProps {
  segment: TripSegment;
}

/** What a feature adds to the trip's map. */
export interface MapExtra {
  /** Always the same ids, with empty data to hide one. */
  overlays: Overlay[];
  /** Tells whether it took the tap, which otherwise offers a new stop. */
  onPress?: (features: Feature[]) => boolean;
  /** Its own place under a tap that nothing took, to offer instead of the bare point. */
  placeAt?: (features: Feature[]) => Place | undefined;
  button?: ReactNode;
}
