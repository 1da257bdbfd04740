import type { Place } from '@sulear/core/contract';
import { bboxOf, toLonLat, type Bbox } from '@sulear/core/geo';
import { bestInsertion, type Itinerary } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { useState } from 'react';
import { regionAround } from '../../../components/map/camera';

interface StopOffer {
  spot: Place | Point | null;
  offerTapped: (tapped: Place | Point) => void;
  offerFound: (found: Place | Point) => void;
  close: () => void;
}

/** A place among the stops that it would come between. */
function withNeighbours(itinerary: Itinerary, point: Point): Bbox {
  const { index } = bestInsertion(itinerary, point);
  const neighbours = itinerary.stops
    .slice(Math.max(0, index - 1), index + 1)
    .map(({ stop }) => stop);
  return neighbours.length > 0
    ? bboxOf([point, ...neighbours].map(toLonLat))!
    : regionAround(point);
}

/** The place on offer as a stop. A search takes the map to it and back; a tap leaves the map be. */
export function useStopOffer(
  itinerary: Itinerary,
  setFocus: (focus: Bbox | null) => void,
): StopOffer {
  const [offer, setOffer] = useState<{ spot: Place | Point; found: boolean } | null>(null);
  return {
    spot: offer?.spot ?? null,
    offerTapped: spot => setOffer({ spot, found: false }),
    offerFound(spot) {
      setOffer({ spot, found: true });
      setFocus(withNeighbours(itinerary, spot));
    },
    close() {
      setOffer(null);
      if (offer?.found) {
        setFocus(null);
      }
    },
  };
}
