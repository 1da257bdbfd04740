export const CREDITS =
  '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a> ' +
  '<a href="https://openmaptiles.org/">© OpenMapTiles</a>';

/** The licences ask for the credit even where the maker of a file left it out. */
export function withOsmCredit(attribution: string): string {
  return /openstreetmap/i.test(attribution) ? attribution : `${CREDITS} ${attribution}`.trim();
}
