import { groupBy } from 'es-toolkit/array/groupBy';
import type { Itinerary } from '../itinerary/index.ts';
import { cachedRate, Exact, HOME_CURRENCY, roundBRL, toBRL, type Rates } from '../money/index.ts';
import type { Decimal, TripBody } from '../records/index.ts';
import type { Weight } from './dues.ts';

interface Booths {
  countryCode: string | null;
  booths: Weight[];
  vehicles: number;
}

/** The sum of a country's mapped prices in one currency × vehicles, converted and rounded once. */
interface MappedTolls extends Booths {
  kind: 'mapped';
  amount: Decimal;
  currency: string;
  rateToBRL: Decimal;
  costBRL: Decimal;
}

/** booths × the traveller's figure × vehicles. Both amounts are null until there is a figure. */
interface CountedTolls extends Booths {
  kind: 'counted';
  eachBRL: Decimal | null;
  costBRL: Decimal | null;
}

export type TollLine = MappedTolls | CountedTolls;

/** A price in a currency with no rate on the phone is as good as none. */
export function tollLines(trip: TripBody, { legs }: Itinerary, rates: Rates | null): TollLine[] {
  const { vehicles } = trip;
  const all = legs.flatMap(({ facts, parts, roadNights, to }) =>
    (facts?.tolls ?? []).map(({ atKm, price }) => {
      const currency = price && (Number(price.amount) > 0 ? price.currency : HOME_CURRENCY);
      return {
        countryCode: (parts.find(part => atKm < part.toKm) ?? to).countryCode,
        day: (roadNights.find(night => night.atKm > atKm) ?? to).day,
        amount: price?.amount ?? '0',
        currency: currency === HOME_CURRENCY || rates?.[currency ?? ''] ? currency : null,
      };
    }),
  );
  const paid = all.filter(({ amount, currency }) => !currency || Number(amount) > 0);
  const groups = groupBy(paid, booth => `${booth.countryCode} ${booth.currency}`);
  return Object.values(groups).map((own): TollLine => {
    const { countryCode, currency } = own[0]!;
    const booths = own.map(({ day, amount }) => ({ day, weight: currency ? Number(amount) : 1 }));
    if (currency) {
      const sum = own.reduce((total, { amount }) => total.plus(amount), Exact(0));
      const rateToBRL = cachedRate(rates, currency)!;
      const costBRL = toBRL(sum.times(vehicles).toFixed(), rateToBRL);
      const amount = sum.toFixed();
      return {
        kind: 'mapped',
        countryCode,
        booths,
        vehicles,
        amount,
        currency,
        rateToBRL,
        costBRL,
      };
    }
    const eachBRL = trip.countryTollsBRL[countryCode ?? ''] ?? null;
    const costBRL = eachBRL && roundBRL(Exact(eachBRL).times(own.length * vehicles));
    return { kind: 'counted', countryCode, booths, vehicles, eachBRL, costBRL };
  });
}
