import type { ChecklistItem, Trip, VehicleType } from '../records/index.ts';

/** Stored as these keys and worded by the app. Any other section is the traveller's own text. */
export const CHECKLIST_SECTIONS = ['papers', 'mechanics', 'gear', 'living'] as const;
type ChecklistSection = (typeof CHECKLIST_SECTIONS)[number];

const BY_SECTION = {
  papers: [
    'registration',
    'licence',
    'identity',
    'ownerConsent',
    'travelInsurance',
    'cartaVerde',
    'soapex',
    'chileImport',
    'chileFood',
    'internationalPermit',
    'sivetur',
    'boliviaCover',
    'printedLicence',
    'ownerAboard',
    'soat',
    'sunat',
    'uruguayTolls',
    'paraguayStamp',
  ],
  mechanics: [
    'service',
    'tyres',
    'brakes',
    'battery',
    'lights',
    'coolant',
    'suspension',
    'chain',
    'cables',
    'fourWheelDrive',
  ],
  gear: [
    'tools',
    'firstAid',
    'extinguisher',
    'spareTyre',
    'triangles',
    'snowChains',
    'towBar',
    'vest',
    'jumpLeads',
    'fuelCan',
    'punctureKit',
    'ridingGear',
    'luggage',
    'recoveryKit',
    'compressor',
  ],
  living: ['gas', 'water', 'houseBattery', 'hookUp', 'seals', 'levellers'],
} as const satisfies Record<ChecklistSection, readonly string[]>;

export type SuggestionKey = (typeof BY_SECTION)[ChecklistSection][number];

export interface Suggestion {
  key: SuggestionKey;
  section: ChecklistSection;
  /** From 2 on: the entry to its country for which a paper is needed anew. */
  entry?: number;
}

const ANY_VEHICLE: SuggestionKey[] = [
  'registration',
  'licence',
  'travelInsurance',
  'service',
  'tyres',
  'brakes',
  'battery',
  'lights',
  'tools',
  'firstAid',
];
const FOUR_WHEELS: SuggestionKey[] = [
  ...ANY_VEHICLE,
  'coolant',
  'suspension',
  'spareTyre',
  'jumpLeads',
];

const FOR_VEHICLE: Record<VehicleType, SuggestionKey[]> = {
  car: FOUR_WHEELS,
  motorcycle: [
    ...ANY_VEHICLE,
    'chain',
    'cables',
    'punctureKit',
    'ridingGear',
    'luggage',
    'fuelCan',
  ],
  motorhome: [...FOUR_WHEELS, ...BY_SECTION.living],
  '4x4': [...FOUR_WHEELS, 'fourWheelDrive', 'recoveryKit', 'compressor', 'fuelCan'],
  other: ANY_VEHICLE,
};

// For a vehicle with Brazilian plates. docs/credits.md lists the sources.
const ANY_BORDER: SuggestionKey[] = [
  'registration',
  'licence',
  'identity',
  'ownerConsent',
  'extinguisher',
];
const FOR_COUNTRY: Record<string, SuggestionKey[]> = {
  AR: ['cartaVerde', 'triangles', 'snowChains', 'towBar', 'firstAid'],
  BO: ['sivetur', 'boliviaCover', 'printedLicence', 'ownerAboard'],
  CL: ['soapex', 'chileImport', 'vest', 'chileFood', 'internationalPermit'],
  PE: ['soat', 'sunat'],
  PY: ['cartaVerde', 'paraguayStamp', 'triangles', 'spareTyre'],
  UY: ['cartaVerde', 'uruguayTolls'],
};
const NOT_ON_A_MOTORCYCLE: SuggestionKey[] = [
  'extinguisher',
  'triangles',
  'snowChains',
  'towBar',
  'spareTyre',
];

/** They end on leaving the country, so last time's will not do. */
const ON_EVERY_ENTRY: SuggestionKey[] = [
  'chileImport',
  'chileFood',
  'sivetur',
  'sunat',
  'paraguayStamp',
];

export interface EntryPaper {
  key: string;
  /** Null for one of the traveller's own. */
  suggestion: Suggestion | null;
  /** Null until it is on the checklist. */
  item: ChecklistItem | null;
  everyEntry: boolean;
}

export type Listed = readonly Pick<ChecklistItem, 'suggestion'>[];

interface Prepared {
  trip: Pick<Trip, 'vehicleType' | 'unwantedSuggestions'>;
  checklist: readonly ChecklistItem[];
}

/** What is on a trip's checklist, and the suggestions that were deleted from it. */
export function everListed({ trip, checklist }: Prepared): Listed {
  return [
    ...checklist,
    ...Object.keys(trip.unwantedSuggestions).map(suggestion => ({ suggestion })),
  ];
}

/** What a checklist item stores of the suggestion that it came from. */
export function suggestionId({ key, entry }: Suggestion): string {
  return entry ? `${key}-${entry}` : key;
}

function notYetListed(wanted: SuggestionKey[], listed: Listed, entry = 1): Suggestion[] {
  const taken = new Set(listed.map(item => item.suggestion));
  return CHECKLIST_SECTIONS.flatMap(section =>
    BY_SECTION[section]
      .filter(key => wanted.includes(key))
      .map(key => ({ key, section, ...(entry > 1 && ON_EVERY_ENTRY.includes(key) && { entry }) }))
      .filter(suggestion => !taken.has(suggestionId(suggestion))),
  );
}

export function vehicleSuggestions(vehicle: VehicleType, listed: Listed): Suggestion[] {
  return notYetListed(FOR_VEHICLE[vehicle], listed);
}

export function borderSuggestions(
  country: string,
  vehicle: VehicleType,
  listed: Listed,
  entry = 1,
): Suggestion[] {
  const wanted = country === 'BR' ? [] : [...ANY_BORDER, ...(FOR_COUNTRY[country] ?? [])];
  return notYetListed(
    wanted.filter(key => vehicle !== 'motorcycle' || !NOT_ON_A_MOTORCYCLE.includes(key)),
    listed,
    entry,
  );
}

/** What entering a country takes: its own demands, those of any border, and the traveller's papers. */
export function entryPapers(
  country: string,
  { trip, checklist }: Prepared,
  entry: number,
): EntryPaper[] {
  const isCommon = ({ key }: Suggestion): number => Number(ANY_BORDER.includes(key));
  const asked = borderSuggestions(country, trip.vehicleType, [], entry)
    .sort((a, b) => isCommon(a) - isCommon(b))
    .map(suggestion => ({
      key: suggestion.key,
      suggestion,
      item: checklist.find(item => item.suggestion === suggestionId(suggestion)) ?? null,
      everyEntry: ON_EVERY_ENTRY.includes(suggestion.key),
    }))
    .filter(({ item, suggestion }) => item || !trip.unwantedSuggestions[suggestionId(suggestion)]);
  const typed = checklist
    .filter(item => item.section === 'papers' && !item.suggestion)
    .map(item => ({ key: item.id, suggestion: null, item, everyEntry: false }));
  return asked.length > 0 ? [...asked, ...typed] : [];
}
