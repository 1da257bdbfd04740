import { MAX_PLACE_NAME } from '@sulear/core/records';
import { writeRoadFacts, type RoadFactsFile, type WayFacts } from '../map-data/road-facts.ts';
import type { MapPart, PartJob } from './part.ts';
import { scanExtract, type Tags } from './scan-extract.ts';

export const factsPart: MapPart = {
  kind: 'facts',
  suffix: '-v1',
  label: 'road facts',
  build: buildRoadFacts,
};

const PRICED_VEHICLES = ['motorcar', 'motorcycle', 'motorhome'];
const TAG_KEYS = [
  ...['highway', 'route', 'barrier', 'name', 'ref', 'surface', 'toll', 'fee', 'charge'],
  ...PRICED_VEHICLES.map(vehicle => `charge:${vehicle}`),
];

const PAVED =
  /^(paved|asphalt|concrete|chipseal|paving_stones|sett|(unhewn_)?cobblestone|bricks?|metal|wood)\b/;
const UNPAVED =
  /^(unpaved|compacted|(fine_)?gravel|pebblestone|rock|dirt|earth|ground|clay|mud|grass|sand|salt)\b/;

async function buildRoadFacts({ extract, out, report }: PartJob): Promise<void> {
  const ids: number[] = [];
  const codes: number[] = [];
  const codeOfFacts = new Map<string, number>();
  const booths: RoadFactsFile['booths'] = [];
  await scanExtract(
    extract,
    TAG_KEYS,
    element => {
      const { tags } = element;
      if (tags && element.type === 'node' && takesToll(tags)) {
        const { lat, lon } = element;
        booths.push({ lat, lon, name: textOf(tags.name), charge: chargeOf(tags) });
      }
      const facts = tags && element.type === 'way' && wayFactsOf(tags);
      if (facts) {
        const key = JSON.stringify(facts);
        codeOfFacts.set(key, codeOfFacts.get(key) ?? codeOfFacts.size);
        ids.push(element.id);
        codes.push(codeOfFacts.get(key)!);
      }
    },
    share => report('reading surfaces, numbers and tolls', share),
  );
  const order = Uint32Array.from(ids.keys()).sort((a, b) => ids[a]! - ids[b]!);
  await writeRoadFacts(out, {
    wayIds: Float64Array.from(order, index => ids[index]!),
    factsOfWay: order.map(index => codes[index]!),
    facts: Array.from(codeOfFacts.keys(), key => JSON.parse(key) as WayFacts),
    booths,
  });
}

function textOf(tag = ''): string | null {
  return tag.trim().slice(0, MAX_PLACE_NAME).toWellFormed() || null;
}

function wayFactsOf({ highway, route, name, ref, surface = '' }: Tags): WayFacts | null {
  if (route === 'ferry') {
    return { ref: textOf(name), surface: null };
  }
  const known = PAVED.test(surface) ? 'paved' : UNPAVED.test(surface) ? 'unpaved' : null;
  return highway && (ref || known) ? { ref: textOf(ref), surface: known } : null;
}

function takesToll({ barrier, highway, toll, fee }: Tags): boolean {
  return (barrier === 'toll_booth' || highway === 'toll_gantry') && toll !== 'no' && fee !== 'no';
}

/** A tag such as `charge:motorcycle` is put as the plain `charge` tag would have it. */
function chargeOf(tags: Tags): string | null {
  const byVehicle = PRICED_VEHICLES.filter(vehicle => tags[`charge:${vehicle}`]).map(
    vehicle => `${tags[`charge:${vehicle}`]}/${vehicle}`,
  );
  return [...byVehicle, tags.charge].filter(Boolean).join(';') || null;
}
