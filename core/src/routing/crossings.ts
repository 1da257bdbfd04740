import { uniq } from 'es-toolkit/array/uniq';
import type { MarkOf } from '../contract/index.ts';
import { positionAt, projectOnLine, toLonLat, type LonLat } from '../geo/index.ts';
import { foldName, foldWords, nearestTown } from '../places/index.ts';
import {
  countryAtKm,
  ferriesOf,
  roundKm,
  spotAt,
  type KmRange,
  type Path,
  type PlacesNear,
} from './path.ts';
import type { Steps } from '../steps/index.ts';

/** A post or a pass this near to where the road crosses the line is that crossing's own. */
const AT_THE_LINE_KM = 3;
/** In the Andes, a crossing's post can stand this far down the valley, beside its road. */
const DOWN_THE_ROAD_KM = 30;
const BESIDE_THE_ROAD_KM = 0.5;
/** A ferry is often named after the road that it carries, as is every other on that road. */
const ROAD_NUMBER = /^[A-Z]{1,3}[- ]?\d+$/;

// These are tested against a folded name.
const PASS = /^pass?o /;
const BORDER_POST = /\b(front(er|eir|al)\w*|internacional)\b/;
/** One office of a post, or one far from any, which is seldom named after the crossing. */
const OFFICE =
  /^(aduanas?|alfandega|receita|i?n?migra\w+|policia|gendarmeria|carabineros|barrera|guarita)\b/;
/** A name made only of these says what the thing is, and not which one. */
const COMMON_WORDS = new Set(
  `paso passo puesto posto centro complejo complexo control controle integrado internacional
   frontera fronteira fronterizo fronteirico limite border cebaf de del da do en el la
   argentina bolivia brasil chile colombia ecuador paraguay peru uruguay venezuela
   ferry boat balsa barcaza barca lancha chalana gabarra planchon transbordador travessia cruce`.split(
    /\s+/,
  ),
);

/** A mark for each ride on a ferry and for each change of country. */
export function* crossingMarks(path: Path, near: PlacesNear): Steps<MarkOf<'border' | 'ferry'>[]> {
  const ferries = ferriesOf(path);
  const marks: MarkOf<'border' | 'ferry'>[] = ferries.map(ferry => ({
    kind: 'ferry',
    ...spotAt(path, ferry.fromKm),
    name: ferry.name && isProperName(ferry.name) ? ferry.name : placesAtEnds(path, near, ferry),
    km: roundKm(roundKm(ferry.toKm) - roundKm(ferry.fromKm)),
  }));
  for (const [index, { countryCode: to, fromKm: km }] of path.countries.entries()) {
    const from = path.countries[index - 1]?.countryCode ?? to;
    if (from !== to) {
      const aboard = ferries.find(({ fromKm, toKm }) => fromKm <= km && km <= toKm);
      const name =
        postName(path, near, km) ?? placesAtEnds(path, near, aboard ?? { fromKm: km, toKm: km });
      marks.push({ kind: 'border', ...spotAt(path, km), name, from, to });
    }
    yield;
  }
  return marks;
}

function isProperName(name: string): boolean {
  return !ROAD_NUMBER.test(name) && foldWords(name).some(word => !COMMON_WORDS.has(word));
}

function postName(path: Path, near: PlacesNear, km: number): string | undefined {
  const posts = near
    .around(positionAt(path, km), DOWN_THE_ROAD_KM, ['pass'])
    .map(post => ({ ...post, words: foldName(post.name) }))
    .filter(({ name, words }) => isProperName(name) && !OFFICE.test(words));
  const atTheLine = posts.filter(post => post.offKm <= AT_THE_LINE_KM);
  const post =
    atTheLine.find(({ words }) => PASS.test(words)) ??
    atTheLine[0] ??
    posts.find(
      post =>
        BORDER_POST.test(post.words) &&
        projectOnLine(path, toLonLat(post)).offKm <= BESIDE_THE_ROAD_KM,
    );
  return post?.name;
}

/** Such as "Chuí – Chuy", in driving order. */
function placesAtEnds(path: Path, near: PlacesNear, { fromKm, toKm }: KmRange): string | null {
  const leaving = path.countries.find(run => fromKm <= run.toKm)!.countryCode;
  const names = [
    placeIn(leaving, positionAt(path, fromKm), near),
    placeIn(countryAtKm(path, toKm), positionAt(path, toKm), near),
  ];
  return uniq(names).filter(Boolean).join(' – ') || null;
}

/** The nearest town, or in the wilds the nearest thing with a name. */
function placeIn(countryCode: string, position: LonLat, near: PlacesNear): string | undefined {
  const place =
    nearestTown(near, position, countryCode, DOWN_THE_ROAD_KM) ??
    near
      .around(position, DOWN_THE_ROAD_KM, ['hamlet', 'sight', 'park'])
      .find(other => other.countryCode === countryCode) ??
    nearestTown(near, position, countryCode);
  return place?.name;
}
