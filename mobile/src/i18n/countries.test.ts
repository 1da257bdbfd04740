import { expect, test } from 'vitest';
import { countryCodes, countryName } from './countries';
import { Format } from './format';

test.each([
  ['pt', 'BR GF PL KE IR TT', 'Brasil, Guiana Francesa, Polônia, Quênia, Irã, Trinidad e Tobago'],
  ['pt', 'CD CG', 'República Democrática do Congo, República do Congo'],
  ['en', 'BR BO TW XK QQ', 'Brazil, Bolivia, Taiwan, Kosovo, QQ'],
])('countries have their everyday names in %s: %s', (language, codes, names) => {
  const format = new Format(language);
  expect(codes.split(' ').map(code => format.country(code))).toEqual(names.split(', '));
});

test.each(['pt', 'en'])(
  'the 249 of ISO 3166 and Kosovo each have a name of their own in %s',
  language => {
    const names = countryCodes().map(code => countryName(code, language));
    expect([names.length, new Set(names.filter(name => name.length > 2)).size]).toEqual([250, 250]);
  },
);
