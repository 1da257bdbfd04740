import type { Bbox } from '@sulear/core/geo';
import type { TripView } from './WithTrip';

export interface SegmentProps extends TripView {
  /** Frames a place on the map, lowering the drawer if it hides it. */
  onShowOnMap: (focus: Bbox) => void;
}
