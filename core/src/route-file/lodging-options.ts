import type { LodgingType } from '../records/index.ts';
import type { MeasuredSteps } from '../steps/index.ts';
import type { Pin } from './contents.ts';
import type { ImportedLodging } from './imported-route.ts';

// The categories and icons of iOverlander, Garmin, OsmAnd, Organic Maps and My Maps, and plain words.
const WORDS: [LodgingType, RegExp][] = [
  ['overnight', /wild camp|informal camp|selvagem|overnight|pernoite/i],
  ['camping', /camping|camp.?(?:site|ground)|caravan|rv park|acampamento|campamento|icon-1765/i],
  ['lodging', /hot[eé][li]|host[ae]l|motel|lodging|guest.?house|pou?sada|hospeda|icon-1602/i],
];

function typeIn(text: string): LodgingType | undefined {
  return WORDS.find(([, words]) => words.test(text))?.[0];
}

/** The pins as places to sleep. If some are filed as such, those filed as anything else are left out. */
export function* lodgingOptions(pins: readonly Pin[]): MeasuredSteps<ImportedLodging[]> {
  const all: ImportedLodging[] = [];
  const likely: ImportedLodging[] = [];
  let isFiled = false;
  for (const [index, { stop, category }] of pins.entries()) {
    yield index / pins.length;
    const filedAs = typeIn(category);
    const type = filedAs ?? typeIn(stop.name);
    const option: ImportedLodging = {
      type: type ?? 'lodging',
      name: stop.name,
      lat: stop.lat,
      lon: stop.lon,
      notes: stop.note ?? null,
      nights: 0,
      cost: null,
      currency: 'BRL',
      rateToBRL: null,
      countryCode: null,
      stopIndex: null,
    };
    isFiled ||= filedAs !== undefined;
    all.push(option);
    if (type || !category.trim()) {
      likely.push(option);
    }
  }
  return isFiled ? likely : all;
}
