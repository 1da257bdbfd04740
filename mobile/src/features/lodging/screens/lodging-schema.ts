import { straightLineKm } from '@sulear/core/geo';
import {
  pointOfHalt,
  STOP_REACH_KM,
  stopChoices,
  type Halt,
  type Itinerary,
  type PlannedStop,
} from '@sulear/core/itinerary';
import { currencyOf } from '@sulear/core/money';
import {
  tripLodgingStyle,
  lodgingBodySchema,
  pointSchema,
  type Lodging,
  type Point,
  type Trip,
} from '@sulear/core/records';
import type { z } from 'zod';
import { haltName } from '../../../components/trips/stop-name';
import type { Format } from '../../../i18n/format';
import { blankMoney, moneyText, publishedRate, typedMoney } from '../../money';
import { nightsToOffer } from './entry-nights';

const fields = lodgingBodySchema
  .pick({ type: true, name: true, nights: true, countryCode: true, stopId: true })
  .extend({
    point: pointSchema.nullable().pipe(pointSchema),
    money: typedMoney(lodgingBodySchema.shape.cost).transform(
      ({ amount, currency, rateToBRL }) => ({
        cost: amount,
        currency,
        rateToBRL: amount && rateToBRL,
      }),
    ),
    notes: lodgingBodySchema.shape.notes.transform(notes => notes || null),
  });

export type TypedLodging = z.input<typeof fields>;
export type LodgingValues = z.output<typeof fields>;

/** In a town that the route visits twice, the nearest stop would be a guess, so one must be picked. */
export function lodgingSchema(itinerary: Itinerary): z.ZodType<LodgingValues, TypedLodging> {
  return fields.refine(({ point, stopId }) => stopId || stopChoices(itinerary, point).length < 2, {
    path: ['stopId'],
    message: 'whichVisit',
  });
}

export function findStop(
  itinerary: Itinerary,
  id: string | null | undefined,
): PlannedStop | undefined {
  return itinerary.stops.find(({ stop }) => stop.id === id);
}

export function entryText(entry: Lodging, itinerary: Itinerary, format: Format): TypedLodging {
  const { type, name, nights, notes, countryCode, lat, lon, cost, currency } = entry;
  const rateToBRL = entry.rateToBRL ?? publishedRate(currency);
  return {
    type,
    name,
    nights,
    countryCode,
    notes: notes ?? '',
    // The stop that it was given may have been deleted since.
    stopId: findStop(itinerary, entry.stopId)?.stop.id ?? null,
    point: { lat, lon },
    money: moneyText({ amount: cost, currency, rateToBRL }, format),
  };
}

/** At a stop or a town on the road, this can be saved as it stands. */
export function newEntryText(
  trip: Trip,
  itinerary: Itinerary,
  at: Halt | undefined,
  format: Format,
): TypedLodging {
  const countryCode = at?.countryCode ?? null;
  return {
    type: (at?.kind === 'stop' ? at.stop.lodgingStyle : null) ?? tripLodgingStyle(trip),
    name: at && (at.kind === 'stop' || at.town) ? haltName(at) : '',
    nights: nightsToOffer(itinerary, at),
    countryCode,
    notes: '',
    stopId: at?.kind === 'stop' ? at.stop.id : null,
    point: at ? pointOfHalt(at) : null,
    money: moneyText(blankMoney(currencyOf(countryCode)), format),
  };
}

/** Whether a night at that halt could be spent at this point. */
export function isNear(halt: Halt, point: Point): boolean {
  return straightLineKm(point, pointOfHalt(halt)) <= STOP_REACH_KM;
}
