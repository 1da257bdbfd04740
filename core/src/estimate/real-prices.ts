import { sumBy } from 'es-toolkit/math/sumBy';
import type { TripView } from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import {
  cachedRate,
  currencyOf,
  isCountedInThousands,
  isLikelyLitrePrice,
  lastOwnRate,
  type Rates,
} from '../money/index.ts';
import type { CountryFuelPrice, Decimal } from '../records/index.ts';

export interface RealPrice {
  countryCode: string;
  fillUps: number;
  litres: number;
  /** What to store if the traveller takes it. */
  price: CountryFuelPrice;
}

/** To the cent, or to the peso where cents are not used. */
export function litrePrice(amount: number, litres: number, currency: string): Decimal {
  const price = amount / litres;
  return String(Number(price.toFixed(isCountedInThousands(currency) && price >= 100 ? 0 : 2)));
}

/** What a litre has cost in each country of the trip, by the fill-ups paid in its currency. */
export function realPrices({ content, itinerary }: TripView, rates: Rates | null): RealPrice[] {
  const paidIn = groupInMap(
    content.expenses.filter(
      ({ category, litres, amountBRL }) =>
        category === 'fuel' && litres && isLikelyLitrePrice(Number(amountBRL) / Number(litres)),
    ),
    fillUp => fillUp.currency,
  );
  return itinerary.countries.flatMap(({ countryCode }) => {
    const currency = currencyOf(countryCode);
    const own = paidIn.get(currency);
    if (!countryCode || !own) {
      return [];
    }
    const litres = sumBy(own, fillUp => Number(fillUp.litres));
    const amount = sumBy(own, fillUp => Number(fillUp.amount));
    const ownRate = lastOwnRate(own.slice(0, 1), currency, rates);
    const price = {
      pricePerLitre: litrePrice(amount, litres, currency),
      currency,
      rateToBRL: ownRate ?? cachedRate(rates, currency)!,
      ownRate: ownRate !== null,
      referenceDate: null,
    };
    return { countryCode, fillUps: own.length, litres, price };
  });
}
