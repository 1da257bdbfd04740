import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { onceEach } from '../geo/index.ts';
import {
  countryOfStay,
  isPlannedStay,
  type Halt,
  type Itinerary,
  type Stay,
  type Stretch,
} from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import { Exact, fromCentavos, HOME_CURRENCY, roundBRL, toBRL, toCentavos } from '../money/index.ts';
import {
  tripLodgingStyle,
  type Decimal,
  type Lodging,
  type LodgingBody,
  type LodgingType,
  type TripBody,
} from '../records/index.ts';

/** Reais a night: for each person camping, for each room of two, and at an overnight spot. */
const STARTING_NIGHT_PRICES = { camping: '40', lodging: '280', overnight: '0' } as const;

/** The styles whose price the traveller can set. An overnight spot is always free. */
export const PRICED_STYLES = ['lodging', 'camping'] as const;

export interface NightPrice {
  style: LodgingType;
  /** People camping, or rooms. */
  units: number;
  unitPriceBRL: Decimal;
  source: 'startingGuess' | 'trip' | 'country';
}

/** nights × units × unitPriceBRL. */
export interface GuessLine extends NightPrice {
  kind: 'guess';
  nights: number;
  costBRL: Decimal;
}

/** The entry's cost, converted at its own rate, or else its nights at the `guess`. */
export interface EntryLine {
  kind: 'entry';
  lodging: Lodging;
  guess: NightPrice | null;
  /** The nights of the itinerary that it replaces, which may be fewer than its own. */
  nights: number;
  costBRL: Decimal;
}

export type LodgingLine = GuessLine | EntryLine;

/** Some nights in one place: guessed when it has a `price`, else at its entry's cost. */
export interface Charge {
  nights: number;
  centavos: number;
  price: NightPrice | null;
  lodging: Lodging | null;
  countryCode: string | null;
  /** Null in a trip with no stops. */
  halt: Halt | null;
}

export function nightPriceIn(
  trip: TripBody,
  countryCode: string | null,
  style: LodgingType,
): NightPrice {
  const units = style === 'lodging' ? Math.ceil(trip.travellers / 2) : trip.travellers;
  const local = style === 'overnight' ? null : trip.countryNightPrices[countryCode ?? '']?.[style];
  const general = style === 'overnight' ? null : trip.nightPrices[style];
  const unitPriceBRL = roundBRL(Exact(local ?? general ?? STARTING_NIGHT_PRICES[style]));
  const inherited = general ? 'trip' : 'startingGuess';
  return { style, units, unitPriceBRL, source: local ? 'country' : inherited };
}

export function lodgingRate({ currency, rateToBRL }: LodgingBody): Decimal | null {
  return currency === HOME_CURRENCY ? '1' : rateToBRL;
}

/** Null when the entry has no cost, or no rate for it. */
export function lodgingCostBRL(lodging: LodgingBody): Decimal | null {
  const rate = lodgingRate(lodging);
  return lodging.cost && rate ? toBRL(lodging.cost, rate) : null;
}

// Exact division is slow, and an edit leaves most entries as they were.
const converted = onceEach((lodging: Lodging) => ({ cost: lodgingCostBRL(lodging) }));

/** A blank cost takes the usual price for that type of lodging in the entry's country. */
export function priceStay(
  trip: TripBody,
  stay: Stay,
): Pick<Charge, 'centavos' | 'price' | 'countryCode'> {
  const { lodging } = stay;
  const countryCode = countryOfStay(stay);
  const { cost } = converted(lodging);
  if (cost !== null) {
    return { centavos: toCentavos(cost), price: null, countryCode };
  }
  const price = nightPriceIn(trip, countryCode, lodging.type);
  return { centavos: guessFor(lodging.nights, price), price, countryCode };
}

function guessFor(nights: number, { units, unitPriceBRL }: NightPrice): number {
  return nights * units * toCentavos(unitPriceBRL);
}

/** Entries share out a place's `nights`, those with a cost first. */
export function chargeEntries(
  trip: TripBody,
  stays: readonly Stay[],
  halt: Halt | null,
  nights: number,
): Charge[] {
  let left = nights;
  return stays
    .filter(isPlannedStay)
    .map(stay => ({ lodging: stay.lodging, ...priceStay(trip, stay) }))
    .sort((a, b) => Number(a.price !== null) - Number(b.price !== null))
    .map(entry => {
      const taken = Math.min(left, entry.lodging.nights);
      left -= taken;
      return { ...entry, halt, nights: taken };
    });
}

export function chargesByStretch(trip: TripBody, itinerary: Itinerary): Map<Stretch, Charge[]> {
  const staysAt = groupInMap(itinerary.stays, (stay): Halt | null => stay.roadNight ?? stay.stop);
  // A far entry with no night to replace is still money to be paid.
  const extrasNear = groupInMap(staysAt.get(null) ?? [], stay => stay.nearestStop);
  const usualStyle = tripLodgingStyle(trip);
  const charges = new Map<Stretch, Charge[]>();

  function chargeNights(halt: Halt, countryCode: string | null, price: NightPrice): Charge[] {
    const own = chargeEntries(trip, staysAt.get(halt) ?? [], halt, halt.nights);
    const nights = halt.nights - sumBy(own, charge => charge.nights);
    if (nights > 0) {
      const centavos = guessFor(nights, price);
      own.push({ nights, centavos, price, lodging: null, countryCode, halt });
    }
    return own;
  }

  groupInMap(itinerary.stretches, stretch => stretch.countryCode).forEach(
    (stretches, countryCode) => {
      const usual = nightPriceIn(trip, countryCode, usualStyle);
      for (const stretch of stretches) {
        const own: Charge[] = [];
        for (const row of stretch.rows) {
          if (row.kind === 'night') {
            own.push(...chargeNights(row.night, countryCode, usual));
          } else if (row.kind === 'stop') {
            const { lodgingStyle } = row.stop.stop;
            const price = lodgingStyle ? nightPriceIn(trip, countryCode, lodgingStyle) : usual;
            own.push(...chargeNights(row.stop, countryCode, price));
            own.push(...chargeEntries(trip, extrasNear.get(row.stop) ?? [], row.stop, 0));
          }
        }
        charges.set(stretch, own);
      }
    },
  );
  return charges;
}

export function costOf(charges: readonly Charge[]): number {
  return sumBy(charges, charge => charge.centavos);
}

/** One country's charges as lines: one for each style that is guessed, then each entry. */
export function lodgingLines(charges: readonly Charge[]): LodgingLine[] {
  const guessed = charges.filter(charge => !charge.lodging);
  const guesses = Object.values(groupBy(guessed, charge => charge.price!.style)).map(
    (alike): GuessLine => ({
      kind: 'guess',
      ...alike[0]!.price!,
      nights: sumBy(alike, charge => charge.nights),
      costBRL: fromCentavos(costOf(alike)),
    }),
  );
  const entries = charges
    .filter(charge => charge.lodging)
    .map(({ lodging, nights, centavos, price }): EntryLine => ({
      kind: 'entry',
      lodging: lodging!,
      guess: price,
      nights,
      costBRL: fromCentavos(centavos),
    }));
  return [...guesses, ...entries];
}
