import { SAMPLE_BUILD_PREFIX, type LegAnswer } from '@sulear/core/contract';
import type { Leg } from '@sulear/core/itinerary';
import { useServerMap } from '../../data/server-map';
import { useLegs, type Legs } from './store';

/** The server's word counts only where no leg is known yet, and for legs that 1.0.0 kept. */
export function showsSampleRoads(
  legs: readonly Leg[],
  known: Legs,
  serverHasSample: boolean,
): boolean {
  // Such a leg follows a road that was found for other stops.
  const borrows = legs.some(leg => leg.onRoad && !known.has(leg.key));
  const answers = borrows ? [...known.values()] : legs.flatMap(leg => known.get(leg.key) ?? []);
  const isSample = ({ build }: LegAnswer): boolean =>
    build?.startsWith(SAMPLE_BUILD_PREFIX) ?? serverHasSample;
  return answers.length > 0 ? answers.some(isSample) : serverHasSample;
}

/** Whether any of these legs, as they are shown, comes from the sample roads. */
export function useSampleRoads(legs: readonly Leg[]): boolean {
  const serverHasSample = useServerMap(({ roads }) => roads === 'sample');
  return useLegs(known => showsSampleRoads(legs, known, serverHasSample));
}
