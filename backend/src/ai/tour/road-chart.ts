import { straightLineKm } from '@sulear/core/geo';
import { z } from 'zod';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import measured from './road-minutes.json' with { type: 'json' };
import { nearestOf, type Site } from './site.ts';

/** Roads run about 1.3 times the straight line, at about 70 km/h. */
const MINUTES_PER_STRAIGHT_KM = 1.1;
/** Farther apart, the straight line may well cross a range or a sea. */
const STRAIGHT_LINE_TRUSTED_KM = { inCountry: 400, acrossBorder: 200 };
const JUNCTIONS_PER_SITE = 4;

const highlightName = z.enum(
  HIGHLIGHTS.map(({ name }) => name),
  { error: ({ input }) => `"${input}" is no highlight. Run dev/measure-highlights.ts.` },
);
const linkSchema = z.object({ from: highlightName, to: highlightName, minutes: z.int().min(0) });

const LINKS = Object.entries(measured.minutes).flatMap(([from, links]) =>
  Object.entries(links).map(([to, minutes]) => linkSchema.parse({ from, to, minutes })),
);

const chartedNames = new Set(LINKS.flatMap(({ from, to }) => [from, to]));
export const CHARTED = HIGHLIGHTS.filter(({ name }) => chartedNames.has(name));

/** The driving time between every two charted highlights, by Floyd and Warshall's method. */
function leastMinutes(): Float32Array[] {
  const ids = new Map(CHARTED.map(({ name }, id) => [name, id]));
  const table = CHARTED.map((_, id) =>
    new Float32Array(ids.size).fill(Infinity).fill(0, id, id + 1),
  );
  for (const link of LINKS) {
    const [from, to] = [ids.get(link.from)!, ids.get(link.to)!];
    table[from]![to] = table[to]![from] = link.minutes;
  }
  table.forEach((onward, through) => {
    for (const row of table) {
      for (let to = 0; to < row.length; to++) {
        row[to] = Math.min(row[to]!, row[through]! + onward[to]!);
      }
    }
  });
  return table;
}

function guessMinutes(from: Site, to: Site): number {
  return straightLineKm(from, to) * MINUTES_PER_STRAIGHT_KM;
}

function remembered<Value>(memory: WeakMap<Site, Value>, site: Site, find: () => Value): Value {
  return memory.get(site) ?? memory.set(site, find()).get(site)!;
}

/**
 * Driving times without the router, from those measured between neighbouring highlights. Choosing
 * and ordering stops takes thousands of them, where routing could afford a few dozen. They need
 * only be close, since a draft's days are counted from its routed legs.
 */
export class RoadChart {
  private readonly table = leastMinutes();
  private readonly ids = new Map(CHARTED.map((site, id) => [site, id]));
  private readonly junctions = new WeakMap(CHARTED.map(site => [site, [site]]));
  private readonly estimates = new WeakMap<Site, WeakMap<Site, number>>();

  minutes(from: Site, to: Site): number {
    const charted = this.charted(from, to);
    if (charted < Infinity) {
      return charted;
    }
    const onward = remembered(this.estimates, from, () => new WeakMap<Site, number>());
    return remembered(onward, to, () => this.estimate(from, to));
  }

  private charted(from: Site, to: Site): number {
    const row = this.ids.get(from);
    const column = this.ids.get(to);
    return row === undefined || column === undefined ? Infinity : this.table[row]![column]!;
  }

  /** For a site off the chart: straight to the other, or by way of the highlights nearest to it. */
  private estimate(from: Site, to: Site): number {
    const { inCountry, acrossBorder } = STRAIGHT_LINE_TRUSTED_KM;
    const trustedKm = from.countryCode === to.countryCode ? inCountry : acrossBorder;
    let least = straightLineKm(from, to) < trustedKm ? guessMinutes(from, to) : Infinity;
    for (const entry of this.junctionsOf(from)) {
      for (const exit of this.junctionsOf(to)) {
        const ends = guessMinutes(from, entry) + guessMinutes(exit, to);
        least = Math.min(least, ends + this.charted(entry, exit));
      }
    }
    return least < Infinity ? least : guessMinutes(from, to);
  }

  private junctionsOf(site: Site): Site[] {
    return remembered(this.junctions, site, () => {
      const compatriots = CHARTED.filter(other => other.countryCode === site.countryCode);
      return nearestOf(compatriots.length ? compatriots : CHARTED, site, JUNCTIONS_PER_SITE);
    });
  }
}
