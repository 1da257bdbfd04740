import { sumBy } from 'es-toolkit/math/sumBy';
import { groupInMap } from '../lists/index.ts';
import { addDoubt } from './certainty.ts';
import { addTravel, NO_TRAVEL } from './legs.ts';
import type { CountryTotals, Leg, Part, PlannedStop, Stretch, Totals } from './types.ts';

function emptyStretch(countryCode: string | null): Stretch {
  return {
    ...NO_TRAVEL,
    countryCode,
    waitMinutes: 0,
    nights: 0,
    approximate: false,
    atLeast: false,
    rows: [],
    stops: [],
    parts: [],
  };
}

function addStop(stretch: Stretch, stop: PlannedStop): void {
  stretch.rows.push({ kind: 'stop', key: stop.stop.id, stop });
  stretch.stops.push(stop);
  stretch.nights += stop.nights;
}

function addPart(stretch: Stretch, part: Part): void {
  stretch.parts.push(part);
  addTravel(stretch, part);
  addDoubt(stretch, part.leg);
}

function addNights(stretch: Stretch, leg: Leg, part: Part | null): void {
  for (const night of leg.roadNights) {
    if (night.part === part) {
      stretch.rows.push({ kind: 'night', key: `night:${night.day}`, night });
      stretch.nights += night.nights;
    }
  }
}

function addLeg(stretches: Stretch[], leg: Leg): void {
  let stretch = stretches[stretches.length - 1]!;
  const crossInto = (part: Part | null): void => {
    for (const crossing of leg.crossings) {
      if (crossing.part === part) {
        stretch.rows.push(crossing);
        stretch.waitMinutes += crossing.waitMinutes;
        if (crossing.kind === 'border') {
          stretch = emptyStretch(crossing.to);
          stretches.push(stretch);
        }
      }
    }
  };
  addNights(stretch, leg, null);
  stretch.rows.push({ kind: 'leg', key: `leg:${leg.from.stop.id}`, leg });
  for (const part of leg.parts) {
    crossInto(part);
    addPart(stretch, part);
    addNights(stretch, leg, part);
  }
  crossInto(null);
  addStop(stretch, leg.to);
}

export function cutIntoStretches(start: PlannedStop, legs: readonly Leg[]): Stretch[] {
  const first = emptyStretch(start.countryCode);
  addStop(first, start);
  const stretches = [first];
  legs.forEach(leg => addLeg(stretches, leg));
  return stretches;
}

export function addUp(totals: readonly Totals[]): Totals {
  return {
    km: sumBy(totals, each => each.km),
    gravelKm: sumBy(totals, each => each.gravelKm),
    unknownKm: sumBy(totals, each => each.unknownKm),
    ferryKm: sumBy(totals, each => each.ferryKm),
    minutes: sumBy(totals, each => each.minutes),
    waitMinutes: sumBy(totals, each => each.waitMinutes),
    nights: sumBy(totals, each => each.nights),
    approximate: totals.some(each => each.approximate),
    atLeast: totals.some(each => each.atLeast),
  };
}

/** In the order in which the trip first enters them. */
export function addUpByCountry(stretches: readonly Stretch[]): CountryTotals[] {
  return [...groupInMap(stretches, stretch => stretch.countryCode)].map(([countryCode, own]) => ({
    countryCode,
    ...addUp(own),
  }));
}
