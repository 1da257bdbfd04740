import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import * as features from './features/strings';
import * as shared from './i18n/strings';

const SOURCE = import.meta.dirname;

function flatten(strings, prefix) {
  return typeof strings === 'string'
    ? [[prefix, strings]]
    : Object.entries(strings).flatMap(([key, inner]) => flatten(inner, `${prefix}.${key}`));
}

const stringsIn = language =>
  Object.entries({ ...shared, ...features }).flatMap(([name, strings]) =>
    flatten(strings[language], name),
  );

test('both languages have the same keys, with the same placeholders', () => {
  const placeholders = language =>
    Object.fromEntries(
      stringsIn(language).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
    );
  expect(placeholders('pt')).toEqual(placeholders('en'));
});

test("no feature's strings hide a shared group", () => {
  expect(Object.keys(features).filter(name => name in shared)).toEqual([]);
});

test('every string is asked for, by its key, its group or a template', () => {
  const code = globSync('**/*.{ts,tsx}', { cwd: SOURCE, exclude: ['**/*.test.*', 'testing/**'] })
    .map(file => readFileSync(path.join(SOURCE, file), 'utf8'))
    .join('\n');
  const templates = [...code.matchAll(/`(\w+\.[\w.]*\$\{[^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );
  const groups = [...code.matchAll(/'([\w.]+)', { returnObjects/g)].map(([, key]) => `${key}.`);
  const unused = stringsIn('en')
    .map(([key]) => key.replace(/_(zero|one|other)$/, ''))
    .filter(key => !groups.some(group => key.startsWith(group)))
    .filter(key => !code.includes(`'${key}'`) && !templates.some(template => template.test(key)));
  expect(unused).toEqual([]);
});
