import type { Language } from '@sulear/core/money';
import english from 'cldr-localenames-full/main/en/territories.json';
import portuguese from 'cldr-localenames-full/main/pt/territories.json';

// Hermes cannot name countries, so the names come from Unicode's tables, where "pt" is Brazil's.

/** Unions, placeholders, and islands that have no code in ISO 3166. */
const NOT_COUNTRIES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

/** A function, so that Metro loads a table on its first use. */
function namesIn(language: Language): Record<string, string> {
  return (language === 'pt' ? portuguese.main.pt : english.main.en).localeDisplayNames.territories;
}

export function countryCodes(): string[] {
  return Object.keys(namesIn('pt')).filter(
    code => /^[A-Z]{2}$/.test(code) && !NOT_COUNTRIES.includes(code),
  );
}

/** The entries to take where the first name is not the one that people use. */
const EVERYDAY: Record<string, string> = {
  CD: 'CD-alt-variant',
  HK: 'HK-alt-short',
  MO: 'MO-alt-short',
  PS: 'PS-alt-short',
};

export function countryName(code: string, language: Language): string {
  return namesIn(language)[EVERYDAY[code] ?? code] ?? code;
}
