import { z } from 'zod';
import {
  calendarDaySchema,
  countryCodeSchema,
  currencyCodeSchema,
  decimalSchema,
  integerBetween,
  numberBetween,
  positiveDecimalSchema,
  text,
  type Saved,
} from './values.ts';

export const VEHICLE_TYPES = ['car', 'motorcycle', 'motorhome', '4x4', 'other'] as const;
export const TRIP_STATUSES = ['planning', 'active', 'done'] as const;
export const TRIP_SOURCES = ['manual', 'ai', 'gpx', 'kml'] as const;
export const AVOIDABLE = ['ferries', 'tolls', 'unpaved', 'borders'] as const;
export const FUEL_KINDS = ['petrol', 'diesel', 'premiumDiesel'] as const;
/** Both the type of a lodging entry and the style of a night; `lodging` is a room. */
export const LODGING_TYPES = ['camping', 'lodging', 'overnight'] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];
export type TripStatus = (typeof TRIP_STATUSES)[number];
export type Avoidable = (typeof AVOIDABLE)[number];
export type FuelKind = (typeof FUEL_KINDS)[number];
export type LodgingType = (typeof LODGING_TYPES)[number];

export const MAX_TRIP_NAME = 60;
export const MAX_TRAVELLERS = 30;
/** With room for those that later versions add. */
const MAX_CHOICES = 20;

export const avoidSchema = z.array(z.enum(AVOIDABLE)).max(MAX_CHOICES);

const countryFuelPriceSchema = z.object({
  pricePerLitre: positiveDecimalSchema,
  currency: currencyCodeSchema,
  /** The rate when the price was set, so that a phone with no cached rates can still convert. */
  rateToBRL: positiveDecimalSchema,
  /** The traveller typed the rate, so the cached one never replaces it. */
  ownRate: z.boolean().default(false),
  /** Set when the price is a reference price that the traveller took. */
  referenceDate: calendarDaySchema.nullable().default(null),
});
export type CountryFuelPrice = z.infer<typeof countryFuelPriceSchema>;

/** Reais a night: for each person camping, and for each room of two. Null inherits. */
const nightPricesSchema = z.object({
  camping: decimalSchema.nullable().default(null),
  lodging: decimalSchema.nullable().default(null),
});
export type NightPrices = z.infer<typeof nightPricesSchema>;

export const tripBodySchema = z.object({
  name: text(1, MAX_TRIP_NAME),
  vehicleType: z.enum(VEHICLE_TYPES),
  startDate: calendarDaySchema.nullable().default(null),
  /** The day to be back by. */
  returnDate: calendarDaySchema.nullable().default(null),
  /** What the traveller set. The one to show also follows from dates and stops: see `statusOf`. */
  status: z.enum(TRIP_STATUSES).default('planning'),
  source: z.enum(TRIP_SOURCES).default('manual'),
  budgetBRL: positiveDecimalSchema.nullable().default(null),
  kmPerLitre: decimalSchema
    .refine(value => Number(value) >= 1 && Number(value) <= 50, 'between:1:50')
    .nullable()
    .default(null),
  fuelPriceBRL: positiveDecimalSchema.nullable().default(null),

  avoid: avoidSchema.default([]),
  dailyDrivingHours: numberBetween(1, 16).default(8),
  fuelKind: z.enum(FUEL_KINDS).default('petrol'),
  tankLitres: numberBetween(1, 1000).nullable().default(null),
  countryFuelPrices: z.record(countryCodeSchema, countryFuelPriceSchema).default({}),
  travellers: integerBetween(1, MAX_TRAVELLERS).default(2),
  /** Null follows the vehicle: camping for a motorhome, otherwise a room. */
  lodgingStyle: z.enum(LODGING_TYPES).nullable().default(null),
  nightPrices: nightPricesSchema.prefault({}),
  countryNightPrices: z.record(countryCodeSchema, nightPricesSchema).default({}),
  /** Alike, each with the trip's consumption and paying its own tolls. */
  vehicles: integerBetween(1, 20).default(1),
  /** Fuel on top of the route's, for side trips. */
  fuelMarginPercent: integerBetween(0, 100).default(0),
  /** Reais for food and the rest, for each person and day. */
  allowanceBRL: decimalSchema.nullable().default(null),
  countryAllowancesBRL: z.record(countryCodeSchema, decimalSchema).default({}),
  /** Reais for one vehicle at a toll booth with no mapped price. */
  countryTollsBRL: z.record(countryCodeSchema, decimalSchema).default({}),
  /** The length of the imported track, to compare with the routed trip. */
  trackKm: z.number().nonnegative().nullable().default(null),
  /** For a night on the road where the traveller stayed on: by its date, the day of leaving. */
  roadStays: z.record(calendarDaySchema, calendarDaySchema).default({}),
  /** The suggested items that were deleted from the checklist, which no set or border offers again. */
  unwantedSuggestions: z.record(text(1, 60), z.boolean()).default({}),
});

export type TripBody = z.infer<typeof tripBodySchema>;
export type Trip = TripBody & Saved;

export function tripLodgingStyle(trip: TripBody): LodgingType {
  return trip.lodgingStyle ?? (trip.vehicleType === 'motorhome' ? 'camping' : 'lodging');
}
