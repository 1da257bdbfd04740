import { measureLine, widenBox, type LonLat } from '@sulear/core/geo';
import { cellBox, simplify, type CellCountries, type CellId } from '@sulear/core/routing';
import { atOnce } from '@sulear/core/steps';
import { worldOutlines } from '../../countries/index.ts';

const BORDER_LIMITS = { offKm: 0.015, shortening: 0.2 };
/** Rounding a border must not move it past the probe, nor cut it short of the cell's side. */
const CLEARANCE_KM = 0.2;
const PROBE_SHARES = [0.5, 0.37, 0.61, 0.23, 0.79, 0.11, 0.93];

export function countriesOf(cell: CellId): CellCountries {
  const [west, south] = cellBox(cell);
  const box = widenBox(cellBox(cell), CLEARANCE_KM);
  const outlines = worldOutlines().filter(outline => outline.overlaps(box));
  const probes = PROBE_SHARES.map((share): LonLat => [west + share, south + share ** 2]);
  const isClear = (at: LonLat): boolean =>
    !outlines.some(outline => outline.mayEnter(widenBox([...at, ...at], CLEARANCE_KM)));
  const probe = probes.find(isClear) ?? probes[0]!;
  const countries = outlines.map(outline => ({
    countryCode: outline.countryCode,
    holdsProbe: outline.contains(...probe),
    borders: outline.linesIn(box).map(line => atOnce(simplify(measureLine(line), BORDER_LIMITS))),
  }));
  return { probe, countries: countries.filter(one => one.holdsProbe || one.borders.length > 0) };
}
