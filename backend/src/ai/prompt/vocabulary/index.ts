// The words that a prompt is read by. Each data file is checked as it loads.
import { BRAZILIAN_STATES } from '@sulear/core/places';
import { countryCodeSchema } from '@sulear/core/records';
import { z } from 'zod';
import cues from './cues.json' with { type: 'json' };
import subjects from './subjects.json' with { type: 'json' };
import words from './words.json' with { type: 'json' };

/** A plural in -s needs no entry of its own. */
const phrases = z.array(z.string().regex(/^[^,\s][^,]*$/)).min(1);
/** The Portuguese name, the English one, and then any others. */
const areaNames = phrases.min(2);
/** A country's in upper case, or a Brazilian state's in lower. */
const code = z.union([countryCodeSchema, z.enum([...BRAZILIAN_STATES.keys()])]);

/** Written as "Paraty, rj". The place index says where it is. */
const town = z
  .string()
  .transform(written => ({ name: written.slice(0, -4), code: written.split(', ')[1] ?? '' }))
  .pipe(z.object({ name: z.string().min(1), code }));
export type AreaTown = z.infer<typeof town>;

export type Cue = keyof typeof cues;

/**
 * Phrases that say what to do with the places around them, or how to travel. Those under `but` end
 * a negation, or only look like one, or like a place.
 */
export const CUES = z.record(z.string(), phrases).parse(cues);

/** What a prompt can ask for besides single places. */
export const SUBJECTS = z
  .strictObject({
    /**
     * By the tag of their highlights. `towns` fill an area that the catalogue lacks, or give the two
     * ends of a road that it has, in order along the road.
     */
    areas: z.record(
      z.string(),
      z.strictObject({ names: areaNames, towns: z.array(town).default([]) }),
    ),
    /** Those abroad that are asked for as a whole, rather than by a town of the same name. */
    provinces: phrases,
    /** Parts of Brazil by their states, and of the continent by its countries. */
    blocs: z.array(z.strictObject({ codes: z.array(code).min(2), names: areaNames })),
    /** Other words for a country or a Brazilian state. */
    demonyms: z.record(z.string().pipe(code), phrases),
    /** With the highlights' tags that satisfy them. */
    interests: z.array(z.strictObject({ tags: phrases, names: phrases })),
    /** Often asked for, and beyond every road of the continent. */
    faraway: phrases,
  })
  .parse(subjects);

/** Folded, as a token's word is. */
const wordSet = z.array(z.string().regex(/^[a-z\d]+$/)).transform(list => new Set(list));

const WORDS = z
  .strictObject({
    of: wordSet,
    to: wordSet,
    and: wordSet,
    in: wordSet,
    otherLeadIns: wordSet,
    twoFaced: wordSet,
    nameOpeners: wordSet,
    ordinary: wordSet,
    languageMarkers: z.strictObject({ pt: wordSet, es: wordSet, en: wordSet }),
  })
  .parse(words);

export const { of: OF, to: TO, and: AND, in: IN, languageMarkers: LANGUAGE_MARKERS } = WORDS;

/** Words that lead up to a place. A cue holds across them, and a name is likely after one. */
export const LEAD_INS = [OF, TO, AND, IN].reduce(
  (all, more) => all.union(more),
  WORDS.otherLeadIns,
);

/** Everyday words that are well-known places only after a preposition, or with a capital. */
export const TWO_FACED = WORDS.twoFaced;

/** Everyday words that many names begin with. */
export const NAME_OPENERS = WORDS.nameOpeners;

/** Everyday words that some town is named after, or that are written with a capital. */
export const ORDINARY = WORDS.ordinary.union(NAME_OPENERS);
