import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Itinerary, Stretch } from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import { fromCentavos, sumBRL, toCentavos, type Rates } from '../money/index.ts';
import type { Decimal, TripBody } from '../records/index.ts';
import { fuelLine, fuelPriceIn, type FuelLine } from './fuel.ts';
import {
  chargeEntries,
  chargesByStretch,
  costOf,
  lodgingLines,
  type Charge,
  type LodgingLine,
} from './lodging.ts';

export interface CountryEstimate {
  countryCode: string | null;
  fuel: FuelLine | null;
  lodging: { nights: number; lines: LodgingLine[]; costBRL: Decimal };
  totalBRL: Decimal;
  atLeast: boolean;
}

export interface Estimate {
  /** Null until every country has a price: `fuelNeeds` says what to ask for. */
  fuel: { km: number; litres: number; costBRL: Decimal } | null;
  fuelNeeds: ('kmPerLitre' | 'fuelPriceBRL')[];
  lodging: { nights: number; costBRL: Decimal; charges: Charge[] };
  countries: CountryEstimate[];
  /** In the order of the itinerary's stretches. */
  stretchCostsBRL: Decimal[];
  totalBRL: Decimal;
  atLeast: boolean;
}

type FuelLines = ReadonlyMap<string | null, FuelLine>;

function findFuelNeeds(trip: TripBody, { countries }: Itinerary): Estimate['fuelNeeds'] {
  const pricedLocally =
    countries.length > 0 &&
    countries.every(({ countryCode }) => trip.countryFuelPrices[countryCode ?? '']);
  const needed: Estimate['fuelNeeds'] = pricedLocally
    ? ['kmPerLitre']
    : ['kmPerLitre', 'fuelPriceBRL'];
  return needed.filter(field => !trip[field]);
}

function addUpFuel(fuel: FuelLines): Estimate['fuel'] {
  const lines = [...fuel.values()];
  return {
    km: sumBy(lines, line => line.km),
    litres: Math.round(sumBy(lines, line => line.litres * 10)) / 10,
    costBRL: sumBRL(lines.map(line => line.costBRL)),
  };
}

/** Shares each country's fuel line among its stretches by km, losing no centavo. */
function stretchCosts(
  stretches: readonly Stretch[],
  fuel: FuelLines,
  charges: ReadonlyMap<Stretch, Charge[]>,
): Decimal[] {
  const kmSoFar = new Map<string | null, number>();
  return stretches.map(stretch => {
    const line = fuel.get(stretch.countryCode);
    const shareOf = (km: number): number =>
      line?.km ? Math.round((toCentavos(line.costBRL) * km) / line.km) : 0;
    const before = kmSoFar.get(stretch.countryCode) ?? 0;
    kmSoFar.set(stretch.countryCode, before + stretch.km);
    return fromCentavos(
      shareOf(before + stretch.km) - shareOf(before) + costOf(charges.get(stretch)!),
    );
  });
}

function countryEstimate(
  countryCode: string | null,
  fuel: FuelLine | null,
  charges: readonly Charge[],
  atLeast: boolean,
): CountryEstimate {
  const costBRL = fromCentavos(costOf(charges));
  const lodging = {
    nights: sumBy(charges, charge => charge.nights),
    lines: lodgingLines(charges),
    costBRL,
  };
  return { countryCode, fuel, lodging, totalBRL: sumBRL([fuel?.costBRL ?? '0', costBRL]), atLeast };
}

/** What fuel and lodging should cost. Each line is rounded once, and totals are sums of lines. */
export function estimate(trip: TripBody, itinerary: Itinerary, rates: Rates | null): Estimate {
  const fuelNeeds = findFuelNeeds(trip, itinerary);
  const priced = fuelNeeds.length === 0;
  const fuelLines: FuelLines = new Map(
    (priced ? itinerary.countries : []).map(({ countryCode, km }) => [
      countryCode,
      fuelLine(trip, km, fuelPriceIn(trip, countryCode, rates)!),
    ]),
  );
  const byStretch = chargesByStretch(trip, itinerary);
  // A trip with no stops yet has no stretches, but its entries already cost money.
  const charges =
    byStretch.size > 0
      ? [...byStretch.values()].flat()
      : chargeEntries(trip, itinerary.stays, null, 0);
  const byCountry = groupInMap(charges, charge => charge.countryCode);
  const travel = new Map(itinerary.countries.map(country => [country.countryCode, country]));
  const countries = uniq([...travel.keys(), ...byCountry.keys()]).map(countryCode =>
    countryEstimate(
      countryCode,
      fuelLines.get(countryCode) ?? null,
      byCountry.get(countryCode) ?? [],
      travel.get(countryCode)?.atLeast ?? false,
    ),
  );
  return {
    fuel: priced ? addUpFuel(fuelLines) : null,
    fuelNeeds,
    lodging: {
      nights: sumBy(charges, charge => charge.nights),
      costBRL: fromCentavos(costOf(charges)),
      charges,
    },
    countries,
    stretchCostsBRL: stretchCosts(itinerary.stretches, fuelLines, byStretch),
    totalBRL: sumBRL(countries.map(country => country.totalBRL)),
    atLeast: itinerary.totals.atLeast,
  };
}
