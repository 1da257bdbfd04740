import { z } from 'zod';
import { writeCsv, type CsvCell } from '../csv/index.ts';
import { isPlannedStay, type PlannedStop, type Stay, type TripView } from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import type { Language } from '../money/index.ts';
import {
  chosenWaySchema,
  closureBodySchema,
  lodgingBodySchema,
  pointSchema,
  stopBodySchema,
  tripBodySchema,
  type Stop,
} from '../records/index.ts';

/** The reader knows columns by their headings, so these are part of the format. */
const HEADINGS: Record<Language, string> = {
  pt: 'Dia,Data,Parada,País,Noites,Km,Hospedagem,Anotação,Latitude,Longitude,Sulear',
  en: 'Day,Date,Stop,Country,Nights,Km,Lodging,Note,Latitude,Longitude,Sulear',
};

const settingsSchema = tripBodySchema.pick({
  name: true,
  vehicleType: true,
  returnDate: true,
  avoid: true,
  dailyDrivingHours: true,
  lodgingStyle: true,
  travellers: true,
  fuelKind: true,
  kmPerLitre: true,
  tankLitres: true,
});

/** What a row holds in its last cell, because a spreadsheet has no way to show it. */
const ownRowSchema = z.object({
  stop: stopBodySchema.pick({
    countryCode: true,
    placeKind: true,
    plannedDate: true,
    lodgingStyle: true,
    isRenamed: true,
    skipped: true,
  }),
  /** The nights that the row shows, if they are automatic. Any other figure was typed since. */
  automatic: z.int().optional(),
  way: chosenWaySchema.extend({ to: pointSchema }).optional(),
  lodgings: z
    .array(
      lodgingBodySchema
        .omit({ tripId: true, stopId: true, addedFor: true })
        .extend({ isPicked: z.boolean().default(false) }),
    )
    .default([]),
  trip: settingsSchema.optional(),
  closures: z.array(closureBodySchema.omit({ tripId: true, afterStopId: true })).default([]),
});
export type OwnRow = z.infer<typeof ownRowSchema>;

/** A cell that another program has spoilt leaves a row like any other. */
export function readOwnRow(cell: string): OwnRow | undefined {
  try {
    return ownRowSchema.parse(JSON.parse(cell));
  } catch {
    return undefined;
  }
}

function withoutDefaults(key: string, value: unknown): unknown {
  const isEmptyList = ['lodgings', 'closures'].includes(key) && (value as unknown[]).length === 0;
  return value === null || value === false || isEmptyList ? undefined : value;
}

/** One row for each stop, skipped ones too. */
export function writeTripCsv({ content, itinerary }: TripView, language: Language): string {
  const planned = new Map(itinerary.stops.map(each => [each.stop.id, each]));
  const staysAt = groupInMap(itinerary.stays, stay => stay.nearestStop?.stop.id);

  function rowOf(stop: Stop, at: PlannedStop | undefined, stays: Stay[]): CsvCell[] {
    const [legIn, legOut] = at ? [itinerary.legs[at.index - 1], itinerary.legs[at.index]] : [];
    const nights = stop.nights ?? at?.nights ?? 0;
    const own = ownRowSchema.parse({
      stop,
      automatic: stop.nights === null ? nights : undefined,
      way: legOut?.way ? { ...legOut.way, to: legOut.to.stop } : undefined,
      lodgings: stays.map(({ lodging }) => ({ ...lodging, isPicked: lodging.stopId === stop.id })),
      ...(at?.index === 0 && { trip: content.trip, closures: itinerary.closures }),
    });
    return [
      at?.day ?? null,
      at?.date ?? null,
      stop.name,
      stop.countryCode,
      nights,
      legIn?.km ?? null,
      stays.flatMap(stay => (isPlannedStay(stay) ? stay.lodging.name : [])).join(', '),
      stop.note,
      stop.lat,
      stop.lon,
      JSON.stringify(own, withoutDefaults),
    ];
  }

  const rows = content.stops.map(stop =>
    rowOf(stop, planned.get(stop.id), staysAt.get(stop.id) ?? []),
  );
  return writeCsv([HEADINGS[language].split(','), ...rows], language);
}
