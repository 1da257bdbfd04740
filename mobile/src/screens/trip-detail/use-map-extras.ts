import { useServicePins } from '../offline-maps/use-service-pins';
import { useMyPosition } from '../position/use-my-position';
import { useLodgingPins } from '../lodging/use-lodging-pins';
import { useStopPinTaps } from '../route/use-stop-pin-taps';
import type { MapContext, MapExtra } from '../../components/trips/map-extra';

/** They are drawn from the first up, and offered a tap in the same order. */
export function useMapExtras(context: MapContext): MapExtra[] {
  return [
    useServicePins(context),
    useLodgingPins(context),
    useStopPinTaps(context),
    useMyPosition(context),
  ];
}
