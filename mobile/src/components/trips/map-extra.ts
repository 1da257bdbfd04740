import type { Place } from '@sulear/core/contract';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import type { TripSegment } from '../../navigation/show-trip';
import type { Overlay } from '../../platform/map/types';
import type { SegmentProps } from './segment-props';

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
