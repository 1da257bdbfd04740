import type { MarkOf } from '../contract/index.ts';
import type { VehicleType } from '../records/index.ts';
import { spotAt, type Path, type PlacesNear } from './path.ts';
import { townNear } from './roadside.ts';
import type { Steps } from '../steps/index.ts';

type Toll = MarkOf<'toll'>;

/** A plaza is often mapped as several booths, one after another. */
const PLAZA_KM = 1;

const CAR_UNITS = ['motorcar', 'car', 'motor_vehicle', 'vehicle', ''];
/** What a price may be for, best first. Most plazas ask less of a motorcycle, or nothing. */
const UNITS: Record<VehicleType, string[]> = {
  car: CAR_UNITS,
  '4x4': CAR_UNITS,
  other: CAR_UNITS,
  motorhome: ['motorhome', ...CAR_UNITS],
  motorcycle: ['motorcycle', 'motor_vehicle', 'vehicle', ''],
};

/** Days or hours, the amount with its currency after or before it, and what it is for. */
const PRICE =
  /^(.*(?:[A-Za-z]|:\d\d)\s+)??(?:([\d.,]+) ?([A-Z]{3}|R\$)|([A-Z]{3}|R\$) ?([\d.,]+))(?:[\s/]+(.*))?$/;
const WEEKEND_ONLY = /^(Sa|Su|PH)\b(?!.*\b(Mo|Tu|We|Th|Fr)\b)/;
const SPACED_THOUSANDS = /((?:^|\s)\d{1,3})\s(?=\d{3}(?!\d))/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** A toll in these is thousands, so "2.700" can mean only one thing. */
const SMALL_CURRENCIES = ['ARS', 'CLP', 'COP', 'PYG'];

/** A mark for each plaza that the path drives through. */
export function* tollMarks(path: Path, near: PlacesNear, vehicle: VehicleType): Steps<Toll[]> {
  const tolls: Toll[] = [];
  for (const { atKm, name, charge } of path.booths) {
    const price = charge === null ? null : priceOf(charge, vehicle);
    const plaza = tolls.at(-1);
    if (plaza && atKm - plaza.atKm < PLAZA_KM) {
      plaza.name ??= name;
      plaza.price ??= price;
    } else {
      const spot = spotAt(path, atKm);
      tolls.push({ kind: 'toll', ...spot, name, near: townNear(path, near, spot), price });
      yield;
    }
  }
  return tolls;
}

/** The weekday price in OpenStreetMap's `charge` tag, or null when it has none that is certain. */
export function priceOf(charge: string, vehicle: VehicleType): Toll['price'] {
  const prices = new Map<string, Toll['price']>();
  for (const entry of charge.split(';')) {
    const [matched, when = '', amountFirst, codeAfter, codeFirst, amountAfter, unit = ''] =
      PRICE.exec(entry.trim().replace(SPACED_THOUSANDS, '$1')) ?? [];
    if (matched && !WEEKEND_ONLY.test(when) && !prices.has(unit.toLowerCase())) {
      const currency = (codeAfter ?? codeFirst)!.replace('R$', 'BRL');
      const amount = amountOf((amountFirst ?? amountAfter)!, currency);
      prices.set(unit.toLowerCase(), amount ? { amount, currency } : null);
    }
  }
  const unit = UNITS[vehicle].find(known => prices.has(known));
  return unit === undefined ? null : prices.get(unit)!;
}

function amountOf(written: string, currency: string): string | null {
  if (THOUSANDS.test(written) && SMALL_CURRENCIES.includes(currency)) {
    return written.replace(/\D/, '');
  }
  return /^\d{1,9}([.,]\d\d?)?$/.test(written) ? written.replace(',', '.') : null;
}
