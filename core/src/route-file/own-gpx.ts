import { z } from 'zod';
import {
  chosenWaySchema,
  closureBodySchema,
  LODGING_TYPES,
  lodgingBodySchema,
  nightsSchema,
  type ChosenWay,
  type LodgingType,
} from '../records/index.ts';
import type {
  ImportedClosure,
  ImportedLodging,
  ImportedSkippedStop,
  ImportedStop,
} from './imported-route.ts';
import { readJson, writable } from './values.ts';

export const CREATOR = 'Sulear';

/** The text of a point's elements and extensions, by their names. */
export type Fields = Map<string, string>;

/** A waypoint's `type`. OsmAnd shows it as the name of a group, so it reads as words. */
export function waypointType(type: LodgingType | 'skipped'): string {
  return `${CREATOR} ${type}`;
}

const wholeNumber = z.string().regex(/^\d+$/).transform(Number);
const nights = wholeNumber.pipe(nightsSchema);
const { shape } = lodgingBodySchema;

// Another program may have dropped or changed any of these on the way.
const lodgingFieldsSchema = z.object({
  nights: nights.catch(1),
  desc: shape.notes.catch(null),
  countryCode: shape.countryCode.catch(null),
  stopIndex: wholeNumber.nullable().catch(null),
});
const priceSchema = lodgingBodySchema
  .pick({ cost: true, currency: true, rateToBRL: true })
  .catch({ cost: null, currency: 'BRL', rateToBRL: null });

export function readNights(fields: Fields): number | null {
  const text = fields.get('nights');
  return text ? (nights.safeParse(text.trim()).data ?? null) : null;
}

const closureSchema = closureBodySchema.omit({ tripId: true, afterStopId: true });

export function readWay(fields: Fields): ChosenWay | null {
  const text = fields.get('way');
  return text ? readJson(chosenWaySchema, text) : null;
}

export function readClosure(text: string): ImportedClosure | null {
  return readJson(closureSchema, text);
}

/** The skipped stop that a waypoint of our own export stands for, or null for any other. */
export function readSkippedStop(stop: ImportedStop, fields: Fields): ImportedSkippedStop | null {
  return fields.get('type')?.trim() === waypointType('skipped')
    ? { ...stop, beforeIndex: wholeNumber.catch(0).parse(fields.get('beforeIndex')?.trim()) }
    : null;
}

/** The lodging entry that a waypoint of our own export stands for, or null for any other. */
export function readLodging(
  { name, lat, lon }: ImportedStop,
  fields: Fields,
): ImportedLodging | null {
  const type = LODGING_TYPES.find(each => waypointType(each) === fields.get('type')?.trim());
  if (!type || !name) {
    return null;
  }
  const values = Object.fromEntries([...fields].map(([key, text]) => [key, writable(text).trim()]));
  const { desc: notes, ...stay } = lodgingFieldsSchema.parse(values);
  return { type, name, lat, lon, notes, ...stay, ...priceSchema.parse(values) };
}
