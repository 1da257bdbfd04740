import type { PlaceKind } from '../contract/index.ts';
import type { LodgingType, TripBody } from '../records/index.ts';

export const SETTLEMENT_KINDS: readonly PlaceKind[] = ['city', 'town', 'village', 'hamlet'];
export const BED_KINDS: readonly PlaceKind[] = ['campsite', 'hotel', 'hostel'];
export const HELP_KINDS: readonly PlaceKind[] = ['hospital', 'mechanic', 'tyres'];
/** What a traveller looks for by its kind more than by its name. */
export const SERVICE_KINDS: readonly PlaceKind[] = ['fuel', ...BED_KINDS, ...HELP_KINDS];
/** The services that stand door to door in towns, and are often named after other places. */
export const BUSINESS_KINDS: readonly PlaceKind[] = ['hotel', 'hostel', ...HELP_KINDS];
/** They too are often named after other places, and no point is named after them. */
export const TOWN_PART_KINDS: readonly PlaceKind[] = ['neighbourhood', 'museum', 'airport'];
/** What is looked for within a town. */
export const LOCAL_KINDS: readonly PlaceKind[] = [...SERVICE_KINDS, ...TOWN_PART_KINDS];

/** What a night at this kind of place would be. Null where these travellers would not sleep. */
export function lodgingTypeAt(
  kind: PlaceKind,
  { vehicleType, lodgingStyle }: Pick<TripBody, 'vehicleType' | 'lodgingStyle'>,
): LodgingType | null {
  if (BED_KINDS.includes(kind)) {
    return kind === 'campsite' ? 'camping' : 'lodging';
  }
  const sleepsAboard = vehicleType === 'motorhome' || lodgingStyle === 'overnight';
  return kind === 'fuel' && sleepsAboard ? 'overnight' : null;
}
