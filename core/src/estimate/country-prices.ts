import type { Itinerary } from '../itinerary/index.ts';
import { cachedRate, HOME_CURRENCY, type Rates } from '../money/index.ts';
import type { CountryFuelPrice, FuelKind, TripBody } from '../records/index.ts';
import { fuelRate } from './fuel.ts';
import { referencePrices, type ReferencePrice } from './reference-prices.ts';

export interface ReferenceOffer {
  countryCode: string;
  reference: ReferencePrice;
  /** What to store if the traveller takes it. */
  price: CountryFuelPrice;
}

/** Where a single diesel is listed, it stands for the premium one too. */
export function referenceFor(countryCode: string, kind: FuelKind): ReferencePrice | undefined {
  const found = referencePrices(countryCode).find(({ fuelKind }) => fuelKind === kind);
  return found ?? (kind === 'premiumDiesel' ? referenceFor(countryCode, 'diesel') : undefined);
}

function offerIn(trip: TripBody, countryCode: string, rates: Rates | null): ReferenceOffer | null {
  const reference = referenceFor(countryCode, trip.fuelKind);
  if (!reference) {
    return null;
  }
  const { pricePerLitre, currency, date: referenceDate } = reference;
  const own = trip.countryFuelPrices[countryCode];
  const settled = own
    ? !own.referenceDate || own.pricePerLitre === pricePerLitre
    : currency === HOME_CURRENCY && trip.fuelPriceBRL !== null;
  const earlier = own?.currency === currency ? own : null;
  const rateToBRL = earlier ? fuelRate(earlier, rates) : cachedRate(rates, currency);
  if (settled || !rateToBRL) {
    return null;
  }
  const ownRate = earlier?.ownRate ?? false;
  return {
    countryCode,
    reference,
    price: { pricePerLitre, currency, rateToBRL, ownRate, referenceDate },
  };
}

/**
 * The reference prices of the trip's fuel that it has not taken yet. None replaces what the
 * traveller typed: a country's price, a rate, or the trip's price at home.
 */
export function referenceOffers(
  trip: TripBody,
  { countries }: Itinerary,
  rates: Rates | null,
): ReferenceOffer[] {
  return countries.flatMap(({ countryCode }) => offerIn(trip, countryCode ?? '', rates) ?? []);
}

/** The trip's prices once its fuel is `kind`: those taken from the references become that fuel's. */
export function pricesForFuel(trip: TripBody, kind: FuelKind): TripBody['countryFuelPrices'] {
  return Object.fromEntries(
    Object.entries(trip.countryFuelPrices).map(([countryCode, own]) => {
      const reference = own.referenceDate && referenceFor(countryCode, kind);
      return [
        countryCode,
        reference
          ? { ...own, pricePerLitre: reference.pricePerLitre, referenceDate: reference.date }
          : own,
      ];
    }),
  );
}

/** What to store for a price from a form. It is dated only while it is a reference price. */
export function typedFuelPrice(
  trip: TripBody,
  countryCode: string,
  typed: Pick<CountryFuelPrice, 'pricePerLitre' | 'currency' | 'rateToBRL'>,
  rates: Rates | null,
): CountryFuelPrice {
  const { pricePerLitre, currency, rateToBRL } = typed;
  const own = trip.countryFuelPrices[countryCode];
  const sameRate = own?.currency === currency && fuelRate(own, rates) === rateToBRL;
  const reference = referencePrices(countryCode).find(
    price => price.currency === currency && price.pricePerLitre === pricePerLitre,
  );
  return {
    ...typed,
    ownRate: sameRate ? own.ownRate : rateToBRL !== cachedRate(rates, currency),
    referenceDate: reference?.date ?? null,
  };
}
