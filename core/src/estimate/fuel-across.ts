import type { Sides, Stretch } from '../itinerary/index.ts';
import { cachedRate, currencyOf, HOME_CURRENCY, toBRL, type Rates } from '../money/index.ts';
import type { CalendarDay, Decimal, TripBody } from '../records/index.ts';
import { referenceFor } from './country-prices.ts';
import { fuelRate } from './fuel.ts';

export interface PumpPrice {
  countryCode: string;
  perLitreBRL: Decimal;
  /** Null for a price that the traveller typed. */
  referenceDate: CalendarDay | null;
  /** A foreign vehicle may be charged more, so no advice rests on it. */
  localPlatesOnly: boolean;
}

interface FuelAdvice {
  fill: 'before' | 'after';
  /** In whole reais. Null with no tank size. */
  tankSavesBRL: Decimal | null;
}

export interface FuelAcross {
  /** Those that are known, in driving order. */
  prices: PumpPrice[];
  /** Set when it is long: from the border to the first mapped fuel, or to the stretch's end. */
  dryKm: number | null;
  advice: FuelAdvice | null;
}

/** Pumps in one country differ by about this much. */
const LEAST_SHARE = 0.1;
const LEAST_SAVING_BRL = 20;
/** Nobody should be told to cross on an empty tank for fuel that is further off. */
const NEAR_KM = 50;

/** The traveller's own price, else the reference. The trip's single price is that of home. */
export function pumpPrice(
  trip: TripBody,
  countryCode: string | null,
  rates: Rates | null,
): PumpPrice | null {
  if (!countryCode) {
    return null;
  }
  const priced = (price: Decimal, rate: Decimal, referenceDate: CalendarDay | null): PumpPrice => ({
    countryCode,
    perLitreBRL: toBRL(price, rate),
    referenceDate,
    localPlatesOnly: countryCode === 'BO' && referenceDate !== null,
  });
  const own = trip.countryFuelPrices[countryCode];
  if (own) {
    return priced(own.pricePerLitre, fuelRate(own, rates), own.referenceDate);
  }
  if (trip.fuelPriceBRL && currencyOf(countryCode) === HOME_CURRENCY) {
    return priced(trip.fuelPriceBRL, '1', null);
  }
  const reference = referenceFor(countryCode, trip.fuelKind);
  const rate = reference && cachedRate(rates, reference.currency);
  return rate ? priced(reference.pricePerLitre, rate, reference.date) : null;
}

/** How far a stretch goes with no mapped fuel, and whether fuel is what ends that. */
function toFirstFuel({ parts }: Stretch): { km: number; found: boolean } {
  let km = 0;
  for (const { leg, fromKm, toKm } of parts.filter(part => !part.ferry)) {
    if (!leg.onRoad) {
      break;
    }
    const fuelKm = leg.course.fuelAtKm.find(atKm => atKm > fromKm && atKm <= toKm);
    km += (fuelKm ?? toKm) - fromKm;
    if (fuelKm !== undefined) {
      return { km, found: true };
    }
  }
  return { km, found: false };
}

function cheaperSide([before, after]: PumpPrice[], tankLitres: number | null): FuelAdvice | null {
  if (!before || !after || before.localPlatesOnly || after.localPlatesOnly) {
    return null;
  }
  const [here, there] = [Number(before.perLitreBRL), Number(after.perLitreBRL)];
  const apart = Math.abs(there - here);
  const saving = tankLitres && Math.round(apart * tankLitres);
  if (
    apart < LEAST_SHARE * Math.min(here, there) ||
    (saving !== null && saving < LEAST_SAVING_BRL)
  ) {
    return null;
  }
  return { fill: here < there ? 'before' : 'after', tankSavesBRL: saving?.toString() ?? null };
}

/** Fuel on both sides of the border between two stretches, and where to fill up if it matters. */
export function fuelAcross(
  trip: TripBody,
  { left, entered }: Sides,
  rates: Rates | null,
  priceIn = (countryCode: string | null): PumpPrice | null => pumpPrice(trip, countryCode, rates),
): FuelAcross {
  const prices = [left, entered].flatMap(side => priceIn(side.countryCode) ?? []);
  const first = toFirstFuel(entered);
  const advice = cheaperSide(prices, trip.tankLitres);
  const canWait = first.found && first.km <= NEAR_KM;
  return {
    prices,
    dryKm: first.km > NEAR_KM ? Math.round(first.km) : null,
    advice: advice?.fill === 'after' && !canWait ? null : advice,
  };
}
