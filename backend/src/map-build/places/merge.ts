import { straightLineKm, toLonLat, widenBox } from '@sulear/core/geo';
import {
  BUSINESS_KINDS,
  foldName,
  foldWords,
  prominenceOf,
  SERVICE_KINDS,
  SETTLEMENT_KINDS,
  soundOf,
  TOWN_PART_KINDS,
  type KnownPlace,
} from '@sulear/core/places';
import type { Point } from '@sulear/core/records';
import { memoize } from 'es-toolkit/function/memoize';
import Flatbush from 'flatbush';

/** A station is often mapped twice, as a node and as its roof; so is a campsite. */
const SAME_SERVICE_KM = 0.06;
/** Each of its buildings may be mapped as the hospital. */
const SAME_HOSPITAL_KM = 0.3;
const SAME_NAME_KM = 3;
/** The middle of a town's or a park's outline can lie far from the node that also stands for it. */
const SAME_NAME_AREA_KM = 25;
/** GeoNames puts some towns in the middle of their municipality. */
const SAME_TOWN_KM = 40;
const SAME_VILLAGE_KM = 12;

const REGION_REACH_KM = 400;
/** With a town of another region less than this much farther, the region is left unsaid. */
const REGION_DOUBT = 1.2;

function finderOf<Item extends Point>(items: Item[]): (point: Point, km: number) => Item[] {
  if (!items.length) {
    return () => [];
  }
  const tree = new Flatbush(items.length);
  items.forEach(item => tree.add(item.lon, item.lat));
  tree.finish();
  return (point, km) =>
    tree
      .search(...widenBox([...toLonLat(point), ...toLonLat(point)], km))
      .map(id => items[id]!)
      .filter(item => straightLineKm(item, point) <= km);
}

function isSettlement({ kind }: KnownPlace): boolean {
  return SETTLEMENT_KINDS.includes(kind);
}

function twinsWithinKm({ kind, isArea }: KnownPlace & { isArea: boolean }): number {
  if (SERVICE_KINDS.includes(kind)) {
    return kind === 'hospital' ? SAME_HOSPITAL_KM : SAME_SERVICE_KM;
  }
  return isArea && !TOWN_PART_KINDS.includes(kind) ? SAME_NAME_AREA_KM : SAME_NAME_KM;
}

/** For two places that are near enough to be one, with their folded names. */
function isSamePlace(a: KnownPlace, aName: string, b: KnownPlace, bName: string): boolean {
  const isAlike = a.kind === b.kind || (isSettlement(a) && isSettlement(b));
  if (!isAlike || a.countryCode !== b.countryCode) {
    return false;
  }
  return BUSINESS_KINDS.includes(a.kind)
    ? aName.includes(bName) || bName.includes(aName)
    : SERVICE_KINDS.includes(a.kind) || aName === bName;
}

/** Keeps the most prominent of the elements that stand for one place, and a node before an area. */
export function withoutDuplicates(places: (KnownPlace & { isArea: boolean })[]): KnownPlace[] {
  const near = finderOf(places);
  const kept = new Map<KnownPlace, string>();
  const ranked = places.toSorted(
    (a, b) => Number(a.isArea) - Number(b.isArea) || prominenceOf(b) - prominenceOf(a),
  );
  for (const place of ranked) {
    const name = foldName(place.name);
    const twin = near(place, twinsWithinKm(place)).find(other => {
      const otherName = kept.get(other);
      return otherName !== undefined && isSamePlace(place, name, other, otherName);
    });
    if (twin) {
      twin.name ||= place.name;
      twin.population ||= place.population;
      twin.fame = Math.max(twin.fame ?? 0, place.fame ?? 0);
      kept.set(twin, kept.get(twin) || name);
    } else {
      kept.set(place, name);
    }
  }
  return [...kept.keys()];
}

type SoundsOf = (name: string) => string[];

function isSameTown(town: KnownPlace, mapped: KnownPlace, soundsOf: SoundsOf): boolean {
  const km = straightLineKm(town, mapped);
  const isLarge = mapped.kind === 'city' || mapped.kind === 'town';
  if (town.countryCode !== mapped.countryCode || (km > SAME_VILLAGE_KM && !isLarge)) {
    return false;
  }
  const theirs = soundsOf(mapped.name);
  const spelling = theirs.join('');
  if ([town.name, ...town.aliases!].some(name => soundsOf(name).join('') === spelling)) {
    return true;
  }
  // Close by, one name may be short for the other: Bariloche and San Carlos de Bariloche.
  const ours = soundsOf(town.name);
  return (
    km <= SAME_NAME_KM &&
    (ours.every(word => theirs.includes(word)) || theirs.every(word => ours.includes(word)))
  );
}

/** Guesses a place's region from the nearest towns of its country. */
function regionGuesser(towns: KnownPlace[]): (place: KnownPlace) => string | null {
  const near = finderOf(towns.filter(town => town.region));
  return place => {
    for (let reachKm = REGION_REACH_KM / 32; reachKm <= REGION_REACH_KM; reachKm *= 2) {
      const around = near(place, reachKm * REGION_DOUBT)
        .filter(town => town.countryCode === place.countryCode)
        .map(town => ({ region: town.region, km: straightLineKm(town, place) }))
        .sort((a, b) => a.km - b.km);
      const nearest = around[0];
      if (nearest && nearest.km <= reachKm) {
        const rival = around.find(town => town.region !== nearest.region);
        return rival && rival.km < nearest.km * REGION_DOUBT ? null : nearest.region;
      }
    }
    return null;
  };
}

/** Gives mapped places GeoNames' populations, other names and regions, and adds the missing towns. */
export function withGeoNames(mapped: KnownPlace[], towns: KnownPlace[]): KnownPlace[] {
  const places = new Set(mapped);
  const soundsOf = memoize((name: string) => foldWords(name).map(soundOf));
  const near = finderOf([...mapped.filter(isSettlement), ...towns]);
  for (const town of towns.toSorted((a, b) => b.population! - a.population!)) {
    const [twin] = near(town, SAME_TOWN_KM)
      .filter(other => places.has(other) && isSameTown(town, other, soundsOf))
      .sort((a, b) => prominenceOf(b) - prominenceOf(a));
    if (twin) {
      twin.population ||= town.population;
      twin.region ??= town.region;
      twin.aliases = [...twin.aliases!, town.name, ...town.aliases!];
    } else {
      places.add(town);
    }
  }
  const regionOf = regionGuesser(towns);
  return [...places].map(place => ({ ...place, region: place.region ?? regionOf(place) }));
}
