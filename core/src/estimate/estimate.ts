import { groupBy, sumBy, type Itinerary, type Stretch } from '../itinerary/index.ts';
import { fromCentavos, sumBRL, toCentavos, type Rates } from '../money/index.ts';
import { tripLodgingStyle, type Decimal, type TripBody } from '../records/index.ts';
import { fuelLine, fuelPriceIn, type FuelLine } from './fuel.ts';
import {
  chargeNights,
  chargesByStretch,
  costOf,
  lodgingLines,
  nightPriceIn,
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

export interface EstimatePart {
  costBRL: Decimal;
  /** The share up to the last stop reached, its own nights included. */
  behindBRL: Decimal;
}

export interface Estimate {
  /** Null until every country has a price: `fuelNeeds` says what to ask for. */
  fuel: (EstimatePart & { km: number; litres: number }) | null;
  fuelNeeds: ('kmPerLitre' | 'fuelPriceBRL')[];
  lodging: EstimatePart & {
    nights: number;
    /** What each entry on the road ahead is estimated at, by its id. */
    entriesAheadBRL: ReadonlyMap<string, Decimal>;
  };
  countries: CountryEstimate[];
  /** The same, up to the last stop reached: the lines that make each part's `behindBRL`. */
  behind: CountryEstimate[];
  /** In the order of the itinerary's stretches. */
  stretchCostsBRL: Decimal[];
  totalBRL: Decimal;
  atLeast: boolean;
  /** A stop has been reached. */
  underWay: boolean;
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

function addUpFuel(fuel: FuelLines, behind: readonly CountryEstimate[]): Estimate['fuel'] {
  const lines = [...fuel.values()];
  return {
    km: sumBy(lines, line => line.km),
    litres: Math.round(sumBy(lines, line => line.litres * 10)) / 10,
    costBRL: sumBRL(lines.map(line => line.costBRL)),
    behindBRL: sumBRL(behind.map(country => country.fuel?.costBRL ?? '0')),
  };
}

function addUpLodging(charges: readonly Charge[]): Estimate['lodging'] {
  const entriesAhead = charges.filter(charge => charge.lodging && !charge.behind);
  return {
    nights: sumBy(charges, charge => charge.nights),
    costBRL: fromCentavos(costOf(charges)),
    behindBRL: fromCentavos(costOf(charges.filter(charge => charge.behind))),
    entriesAheadBRL: new Map(
      entriesAhead.map(charge => [charge.lodging!.id, fromCentavos(charge.centavos)]),
    ),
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

/** A trip with no stops yet has no stretches, but its entries already cost money. */
function chargesByCountry(
  trip: TripBody,
  itinerary: Itinerary,
  charges: ReadonlyMap<Stretch, Charge[]>,
): [string | null, Charge[]][] {
  if (itinerary.stretches.length === 0) {
    const price = nightPriceIn(trip, null, tripLodgingStyle(trip));
    return [...groupBy(itinerary.stays, stay => stay.lodging.countryCode)].map(
      ([countryCode, stays]) => [countryCode, chargeNights(0, price, stays, false)],
    );
  }
  return [...groupBy(itinerary.stretches, stretch => stretch.countryCode)].map(
    ([countryCode, stretches]) => [
      countryCode,
      stretches.flatMap(stretch => charges.get(stretch)!),
    ],
  );
}

function estimateBehind(
  { legs, lastReached }: Itinerary,
  fuel: FuelLines,
  byCountry: readonly [string | null, Charge[]][],
): CountryEstimate[] {
  const parts = legs.slice(0, lastReached?.index ?? 0).flatMap(leg => leg.parts);
  const driven = groupBy(parts, part => part.countryCode);
  return byCountry.map(([countryCode, charges]) => {
    const own = driven.get(countryCode) ?? [];
    const km = sumBy(own, part => part.km);
    const price = fuel.get(countryCode);
    return countryEstimate(
      countryCode,
      price && km > 0 ? fuelLine(km, price) : null,
      charges.filter(charge => charge.behind),
      own.some(part => part.leg.approximate),
    );
  });
}

/** What fuel and lodging should cost. Each line is rounded once, and totals are sums of lines. */
export function estimate(trip: TripBody, itinerary: Itinerary, rates: Rates | null): Estimate {
  const fuelNeeds = findFuelNeeds(trip, itinerary);
  const priced = fuelNeeds.length === 0;
  const fuelLines: FuelLines = new Map(
    (priced ? itinerary.countries : []).map(({ countryCode, km }) => [
      countryCode,
      fuelLine(km, fuelPriceIn(trip, countryCode, rates)!),
    ]),
  );
  const charges = chargesByStretch(trip, itinerary);
  const byCountry = chargesByCountry(trip, itinerary, charges);
  const countries = byCountry.map(([countryCode, own], index) =>
    countryEstimate(
      countryCode,
      fuelLines.get(countryCode) ?? null,
      own,
      itinerary.countries[index]?.atLeast ?? false,
    ),
  );
  const behind = estimateBehind(itinerary, fuelLines, byCountry);
  return {
    fuel: priced ? addUpFuel(fuelLines, behind) : null,
    fuelNeeds,
    lodging: addUpLodging(byCountry.flatMap(([, own]) => own)),
    countries,
    behind,
    stretchCostsBRL: stretchCosts(itinerary.stretches, fuelLines, charges),
    totalBRL: sumBRL(countries.map(country => country.totalBRL)),
    atLeast: itinerary.totals.atLeast,
    underWay: itinerary.lastReached !== null,
  };
}
