import { readFile, writeFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import type { LonLat, MeasuredLine } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { Booth, Path } from '@sulear/core/routing';

// What the extract says of its roads, and Valhalla's graph does not keep.

export interface WayFacts {
  /** A road's numbers, or a ferry's name. */
  ref: string | null;
  /** Null where it is not mapped, which Valhalla cannot tell from paved. */
  surface: 'paved' | 'unpaved' | null;
}

export interface RoadFactsFile {
  /** Ascending. Ways of which nothing is known are left out. */
  wayIds: Float64Array;
  /** For each way, a position in `facts`. */
  factsOfWay: Uint32Array;
  facts: WayFacts[];
  booths: (Booth & Point)[];
}

const NOTHING_KNOWN: WayFacts = { ref: null, surface: null };

/** A route's points come in whole millionths of a degree, which may be rounded either way. */
const toMillionths = (degrees: number): number => Math.round(degrees * 1e6);

export function writeRoadFacts(file: string, contents: RoadFactsFile): Promise<void> {
  return writeFile(file, serialize(contents));
}

export class RoadFacts {
  private readonly boothsByLat = new Map<number, RoadFactsFile['booths']>();

  static async load(file: string): Promise<RoadFacts> {
    return new RoadFacts(deserialize(await readFile(file)) as RoadFactsFile);
  }

  private constructor(private readonly file: RoadFactsFile) {
    for (const booth of file.booths) {
      for (const lat of [-1, 0, 1].map(slip => toMillionths(booth.lat) + slip)) {
        this.boothsByLat.set(lat, [...(this.boothsByLat.get(lat) ?? []), booth]);
      }
    }
  }

  ofWay(id: number): WayFacts {
    const { wayIds, factsOfWay, facts } = this.file;
    let low = 0;
    let high = wayIds.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (wayIds[middle]! < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return wayIds[low] === id ? facts[factsOfWay[low]!]! : NOTHING_KNOWN;
  }

  boothAt(point: LonLat): Booth | undefined {
    const booth = this.boothsByLat
      .get(toMillionths(point[1]))
      ?.find(({ lon }) => Math.abs(toMillionths(lon) - toMillionths(point[0])) <= 1);
    return booth && { name: booth.name, charge: booth.charge };
  }

  /**
   * The booths that are points of the line itself, so not those of the other carriageway or a slip
   * road. One at its very start was paid on the leg before.
   */
  boothsOn({ line, kmAt }: MeasuredLine): Path['booths'] {
    const booths: Path['booths'] = [];
    line.forEach((point, index) => {
      const booth = this.boothAt(point);
      if (booth && kmAt[index]! > 0) {
        booths.push({ ...booth, atKm: kmAt[index]! });
      }
    });
    return booths;
  }
}
