import {
  balance,
  estimate,
  projection,
  referenceOffers,
  spending,
  type Balance,
  type Estimate,
  type Projection,
  type ReferenceOffer,
  type Spending,
} from '@sulear/core/estimate';
import type { CountryFuelPrice, NightPrices, Trip } from '@sulear/core/records';
import { useMemo } from 'react';
import { editRecords } from '../../data/library';
import { useRates } from '../money';
import type { TripView } from '../trips';

export interface Costs {
  estimate: Estimate;
  spent: Spending;
  projected: Projection;
  /** Both are null with no budget. */
  balanceNow: Balance | null;
  balanceAtEnd: Balance | null;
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
  const { trip, expenses } = view.content;
  const estimated = useEstimate(view);
  const spent = useMemo(() => spending(expenses), [expenses]);
  const projected = projection(estimated, spent);
  return {
    estimate: estimated,
    spent,
    projected,
    balanceNow: balance(trip.budgetBRL, spent.totalBRL),
    balanceAtEnd: balance(trip.budgetBRL, projected.totalBRL),
  };
}

function setCountryPrices(
  tripId: string,
  field: 'countryFuelPrices' | 'countryNightPrices',
  countryCode: string,
  prices: object | null,
): Promise<Trip> {
  return editRecords((edit, library) => {
    const countries = Object.entries({ ...library[tripId]?.trip[field], [countryCode]: prices });
    return edit.update('trip', tripId, {
      [field]: Object.fromEntries(countries.filter(([, own]) => own)),
    });
  });
}

/** Null puts the country back on the trip's price. */
export function setFuelPriceIn(
  tripId: string,
  countryCode: string,
  price: CountryFuelPrice | null,
): Promise<Trip> {
  return setCountryPrices(tripId, 'countryFuelPrices', countryCode, price);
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

export function setNightPricesIn(
  tripId: string,
  countryCode: string,
  prices: NightPrices,
): Promise<Trip> {
  const own = prices.camping || prices.lodging ? prices : null;
  return setCountryPrices(tripId, 'countryNightPrices', countryCode, own);
}
