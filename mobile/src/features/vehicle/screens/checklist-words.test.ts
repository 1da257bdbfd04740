import { borderSuggestions } from '@sulear/core/checklist';
import { expect, test } from 'vitest';
import { i18n } from '../../../i18n';
import { Format } from '../../../i18n/format';
import { paperTitle } from './checklist-words';

test.each(['en', 'pt'])('at its own border no paper starts with the country, in %s', async code => {
  await i18n.changeLanguage(code);
  const format = new Format(code);
  const titles = ['AR', 'BO', 'CL', 'PE', 'PY', 'UY'].flatMap(country =>
    borderSuggestions(country, 'car', []).map(({ key }) =>
      paperTitle(key, format.country(country)),
    ),
  );
  expect(titles).toContainEqual(expect.stringMatching(/^(SOAPEX insurance|Seguro SOAPEX)$/));
  expect(titles.filter(title => /^\p{Ll}|:/u.test(title))).toEqual([]);
});
