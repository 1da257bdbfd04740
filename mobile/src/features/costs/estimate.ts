import {
  budgetUse,
  estimate,
  forecast,
  pricesForFuel,
  referenceOffers,
  type BudgetUse,
  type Estimate,
  type Forecast,
  type ReferenceOffer,
} from '@sulear/core/estimate';
import type {
  CountryFuelPrice,
  Decimal,
  FuelKind,
  NightPrices,
  Trip,
  TripBody,
} from '@sulear/core/records';
import { useMemo } from 'react';
import { contentOf, editRecords } from '../../data/library';
import { useToday } from '../../platform/today';
import { useRates } from '../money';
import type { TripView } from '../trips';

export interface Costs {
  estimate: Estimate;
  forecast: Forecast;
  /** Both are null with no budget, and the second for a finished trip. */
  budgetNow: BudgetUse | null;
  budgetAtEnd: BudgetUse | null;
}

export function useEstimate({ content: { trip }, itinerary }: TripView): Estimate {
  const rates = useRates(cached => cached?.rates ?? null);
  return useMemo(() => estimate(trip, itinerary, rates), [trip, itinerary, rates]);
}

export function useReferenceOffers({ content, itinerary }: TripView): ReferenceOffer[] {
  return referenceOffers(content.trip, itinerary, useRates()?.rates ?? null);
}

/** The estimate and the expenses, held against the budget. */
export function useCosts(view: TripView): Costs {
  const { content, itinerary } = view;
  const { budgetBRL } = content.trip;
  const rates = useRates(cached => cached?.rates ?? null);
  const today = useToday();
  const estimated = useEstimate(view);
  const whole = useMemo(
    () => forecast({ content, itinerary }, estimated, rates, today),
    [content, itinerary, estimated, rates, today],
  );
  return {
    estimate: estimated,
    forecast: whole,
    budgetNow: budgetUse(budgetBRL, whole.spentBRL),
    budgetAtEnd: whole.forecastBRL ? budgetUse(budgetBRL, whole.forecastBRL) : null,
  };
}

/** Changes a table of prices as it is when written, so that another phone's entries stay. */
function changePrices(tripId: string, change: (trip: Trip) => Partial<TripBody>): Promise<Trip> {
  return editRecords((edit, library) =>
    edit.update('trip', tripId, change(contentOf(library, tripId).trip)),
  );
}

function withCountry<Price>(
  table: Record<string, Price>,
  countryCode: string,
  price: Price | null,
): Record<string, Price> {
  const { [countryCode]: replaced, ...others } = table;
  return price ? { ...table, [countryCode]: price } : others;
}

/** Null puts the country back on the trip's price. */
export function setFuelPriceIn(
  tripId: string,
  countryCode: string,
  price: CountryFuelPrice | null,
): Promise<Trip> {
  return changePrices(tripId, trip => ({
    countryFuelPrices: withCountry(trip.countryFuelPrices, countryCode, price),
  }));
}

/** Changes a count as it is when written, so that a step made while the last is saved counts too. */
export function changeCount(
  tripId: string,
  field: 'travellers' | 'vehicles' | 'fuelMarginPercent',
  change: (count: number) => number,
): Promise<Trip> {
  return changePrices(tripId, trip => ({ [field]: change(trip[field]) }));
}

export function chooseFuel(tripId: string, fuelKind: FuelKind): Promise<Trip> {
  return changePrices(tripId, trip => ({
    fuelKind,
    countryFuelPrices: pricesForFuel(trip, fuelKind),
  }));
}

export const FIGURE_TABLES = {
  allowance: 'countryAllowancesBRL',
  toll: 'countryTollsBRL',
} as const;
/** A sum in reais that the traveller gives for a country. */
export type Figure = keyof typeof FIGURE_TABLES;

/** With no country, it is the whole trip's allowance. */
export function setFigure(
  tripId: string,
  figure: Figure,
  countryCode: string | undefined,
  amountBRL: Decimal | null,
): Promise<Trip> {
  const table = FIGURE_TABLES[figure];
  return changePrices(tripId, trip =>
    countryCode
      ? { [table]: withCountry(trip[table], countryCode, amountBRL) }
      : { allowanceBRL: amountBRL },
  );
}

/** The offers are those of the trip as it is when written, so a fuel chosen a moment ago counts. */
export function takeReferencePrices({ content, itinerary }: TripView): Promise<Trip> {
  return editRecords((edit, library) => {
    const { trip } = library[content.trip.id] ?? content;
    const offers = referenceOffers(trip, itinerary, useRates.getState()?.rates ?? null);
    const taken = Object.fromEntries(offers.map(({ countryCode, price }) => [countryCode, price]));
    return edit.update('trip', trip.id, {
      countryFuelPrices: { ...trip.countryFuelPrices, ...taken },
    });
  });
}

/** With no country, the prices are the whole trip's. */
export function changeNightPrices(
  tripId: string,
  countryCode: string | undefined,
  change: Partial<NightPrices>,
): Promise<Trip> {
  return changePrices(tripId, ({ nightPrices, countryNightPrices }) => {
    if (!countryCode) {
      return { nightPrices: { ...nightPrices, ...change } };
    }
    const prices = { camping: null, lodging: null, ...countryNightPrices[countryCode], ...change };
    const own = prices.camping || prices.lodging ? prices : null;
    return { countryNightPrices: withCountry(countryNightPrices, countryCode, own) };
  });
}
