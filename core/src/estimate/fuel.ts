import { cachedRate, Exact, HOME_CURRENCY, toBRL, type Rates } from '../money/index.ts';
import type { CalendarDay, CountryFuelPrice, Decimal, TripBody } from '../records/index.ts';

export interface FuelPrice {
  kmPerLitre: Decimal;
  pricePerLitre: Decimal;
  currency: string;
  rateToBRL: Decimal;
  source: 'trip' | 'country';
  referenceDate: CalendarDay | null;
}

/** km ÷ kmPerLitre × pricePerLitre × vehicles, plus the margin, converted at the rate and rounded once. */
export interface FuelLine extends FuelPrice {
  km: number;
  vehicles: number;
  marginPercent: number;
  /** To a tenth, for reading only: the cost is worked from the km. */
  litres: number;
  costBRL: Decimal;
}

/** A country's price follows the cached rate, unless the traveller typed one. */
export function fuelRate(own: CountryFuelPrice, rates: Rates | null): Decimal {
  return (own.ownRate ? null : cachedRate(rates, own.currency)) ?? own.rateToBRL;
}

/** Null until the trip has a consumption, and a price that holds in the country. */
export function fuelPriceIn(
  trip: TripBody,
  countryCode: string | null,
  rates: Rates | null,
): FuelPrice | null {
  const { kmPerLitre, fuelPriceBRL } = trip;
  const own = trip.countryFuelPrices[countryCode ?? ''];
  if (kmPerLitre && own) {
    const { pricePerLitre, currency, referenceDate } = own;
    const rateToBRL = fuelRate(own, rates);
    return { kmPerLitre, pricePerLitre, currency, rateToBRL, source: 'country', referenceDate };
  }
  if (kmPerLitre && fuelPriceBRL) {
    return {
      kmPerLitre,
      pricePerLitre: fuelPriceBRL,
      currency: HOME_CURRENCY,
      rateToBRL: '1',
      source: 'trip',
      referenceDate: null,
    };
  }
  return null;
}

export function fuelLine(trip: TripBody, km: number, price: FuelPrice): FuelLine {
  const { vehicles, fuelMarginPercent: marginPercent } = trip;
  const fuelledKm = Exact(km * vehicles * (100 + marginPercent)).div(100);
  const amount = fuelledKm.times(price.pricePerLitre).toFixed();
  return {
    ...price,
    km,
    vehicles,
    marginPercent,
    litres: Math.round((fuelledKm.toNumber() * 10) / Number(price.kmPerLitre)) / 10,
    costBRL: toBRL(amount, price.rateToBRL, price.kmPerLitre),
  };
}
