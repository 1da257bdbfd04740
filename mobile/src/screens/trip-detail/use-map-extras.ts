import { useStopPinTaps } from '../route/use-stop-pin-taps';
import type { MapContext, MapExtra } from './map-extra';

/** They are drawn from the first up, and offered a tap in the same order. */
export function useMapExtras(context: MapContext): MapExtra[] {
  return [useStopPinTaps(context)];
}
