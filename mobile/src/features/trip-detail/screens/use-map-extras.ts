import { useLodgingPins } from '../../lodging/screens/use-lodging-pins';
import { useServicePins } from '../../offline-maps/screens/use-service-pins';
import { useMyPosition } from '../../position/screens/use-my-position';
import { useStopPinTaps } from '../../stops/screens/use-stop-pin-taps';
import type { MapContext, MapExtra } from '../../trips/trip-view';

/** They are drawn from the first up, and offered a tap in the same order. */
export function useMapExtras(context: MapContext): MapExtra[] {
  return [
    useServicePins(context),
    useLodgingPins(context),
    useStopPinTaps(context),
    useMyPosition(context),
  ];
}
