import { groupBy, sumBy, type Itinerary, type Stay, type Stretch } from '../itinerary/index.ts';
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

/** The entry's cost, converted at its own rate. */
export interface EntryLine {
  kind: 'entry';
  lodging: Lodging;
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
  behind: boolean;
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

/** Entries with a cost take a place's nights first, and what is left keeps the guess. */
export function chargeNights(
  nights: number,
  price: NightPrice,
  stays: readonly Stay[],
  behind: boolean,
): Charge[] {
  const entries = stays
    .filter(({ lodging }) => lodging.nights > 0)
    .map(({ lodging }) => ({ lodging, cost: lodgingCostBRL(lodging) }))
    .sort((a, b) => Number(a.cost === null) - Number(b.cost === null));
  const perNight = price.units * toCentavos(price.unitPriceBRL);
  let left = nights;
  const charges = entries.map(({ lodging, cost }): Charge => {
    const taken = Math.min(left, lodging.nights);
    left -= taken;
    return cost === null
      ? { nights: taken, centavos: taken * perNight, price, lodging, behind }
      : { nights: taken, centavos: toCentavos(cost), price: null, lodging, behind };
  });
  if (left > 0) {
    charges.push({ nights: left, centavos: left * perNight, price, lodging: null, behind });
  }
  return charges;
}

export function chargesByStretch(trip: TripBody, itinerary: Itinerary): Map<Stretch, Charge[]> {
  const staysAt = groupBy(itinerary.stays, stay => stay.roadNight ?? stay.stop);
  // A far entry with no night to replace is still money to be paid.
  const extrasNear = groupBy(staysAt.get(null) ?? [], stay => stay.nearestStop);
  const usualStyle = tripLodgingStyle(trip);
  const charges = new Map<Stretch, Charge[]>();
  groupBy(itinerary.stretches, stretch => stretch.countryCode).forEach((stretches, countryCode) => {
    const usual = nightPriceIn(trip, countryCode, usualStyle);
    for (const stretch of stretches) {
      const own: Charge[] = [];
      for (const row of stretch.rows) {
        if (row.kind === 'night') {
          const { nights, leg } = row.night;
          own.push(...chargeNights(nights, usual, staysAt.get(row.night) ?? [], leg.to.behind));
        } else if (row.kind === 'stop') {
          const { stop, nights, behind } = row.stop;
          const price = stop.lodgingStyle
            ? nightPriceIn(trip, countryCode, stop.lodgingStyle)
            : usual;
          const extras = extrasNear.get(row.stop);
          own.push(...chargeNights(nights, price, staysAt.get(row.stop) ?? [], behind));
          if (extras) {
            own.push(...chargeNights(0, price, extras, behind));
          }
        }
      }
      charges.set(stretch, own);
    }
  });
  return charges;
}

export function costOf(charges: readonly Charge[]): number {
  return sumBy(charges, charge => charge.centavos);
}

/** One country's charges as lines: one for each style that is guessed, then each entry. */
export function lodgingLines(charges: readonly Charge[]): LodgingLine[] {
  const guessed = charges.filter(charge => charge.price && charge.nights > 0);
  const guesses = [...groupBy(guessed, charge => charge.price!.style).values()].map(
    (alike): GuessLine => ({
      kind: 'guess',
      ...alike[0]!.price!,
      nights: sumBy(alike, charge => charge.nights),
      costBRL: fromCentavos(costOf(alike)),
    }),
  );
  const entries = charges
    .filter(charge => !charge.price)
    .map(({ lodging, nights, centavos }): EntryLine => ({
      kind: 'entry',
      lodging: lodging!,
      nights,
      costBRL: fromCentavos(centavos),
    }));
  return [...guesses, ...entries];
}
