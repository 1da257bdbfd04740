import * as fc from 'fast-check';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { readComposeValues } from './compose.ts';
import { readSomeSettings } from './settings.ts';

const databaseOf = environment =>
  new pg.Client(readSomeSettings(environment, 'DATABASE_URL').DATABASE_URL);

describe("a server's URL", () => {
  const passwords = fc.string({ unit: fc.constantFrom(...'az19$/?#@:%&+=\\ "\'[ç'), minLength: 1 });

  it.each([
    ['pasted', password => password, passwords.filter(text => !/%[\da-f]{2}/.test(text))],
    ['escaped', encodeURIComponent, passwords],
  ])('keeps any %s password', async (_, write, cases) => {
    await fc.assert(
      fc.property(cases, password => {
        const DATABASE_URL = `postgres://ana:${write(password)}@db.test:6543/trips?application_name=api`;
        const { user, password: read, host, port, database } = databaseOf({ DATABASE_URL });
        expect([user, read, host, port, database]).toEqual([
          'ana',
          password,
          'db.test',
          6543,
          'trips',
        ]);
      }),
      { numRuns: 1000 },
    );
  });

  it.each([
    'smtp://mail.test:587?auth.user=ana@example.com',
    'smtps://ana:p%2Fw@mail.test:465/?name=a@b',
    'smtp://[::1]:25',
  ])('stays %s', SMTP_URL => {
    expect(readSomeSettings({ SMTP_URL }, 'SMTP_URL')).toEqual({ SMTP_URL });
  });

  it.each([
    ['smtps://ana:pass', 'single quotes'],
    ['smtps://ana:', 'single quotes'],
    ['', 'is not set'],
  ])('cut to %j is refused', (SMTP_URL, why) => {
    expect(() => readSomeSettings({ SMTP_URL }, 'SMTP_URL')).toThrow(why);
  });
});

describe('a line of .env under Compose', () => {
  const read = (lines, password = 'p/w@') =>
    readComposeValues({ ...lines, COMPOSE_POSTGRES_PASSWORD: password });

  it.each([
    ['a$b#c', 'a$b#c'],
    ['a$b # the key', 'a$b'],
    ["'a$$b # c' # Ana's", 'a$$b # c'],
    ['"a\\$b\\"c"', 'a$b"c'],
    ['"Sulear" <a@b.test>', '"Sulear" <a@b.test>'],
  ])('%s is %s', (AI_API_KEY, value) => {
    expect(read({ AI_API_KEY }).AI_API_KEY).toBe(value);
  });

  it.each([
    [{ SMTP_URL: 'smtps://ana:a$$b@mail.test' }, /^SMTP_URL: .* single quotes/],
    [{ POSTGRES_PASSWORD: 'p/w@$rest' }, /^POSTGRES_PASSWORD: .* single quotes/],
    [{ AI_URL: 'http://localhost:11434/v1' }, /^AI_URL: .* host.docker.internal/],
  ])('%j stops the start, which says why', (lines, why) => {
    expect(() => read(lines)).toThrow(why);
  });

  it("reaches Compose's own database unless it names another", () => {
    const { host, password } = databaseOf(read({ DATABASE_URL: '' }));
    expect([host, password]).toEqual(['postgres', 'p/w@']);
    expect(databaseOf(read({ DATABASE_URL: 'postgres://a:b$c@db.test/d' })).password).toBe('b$c');
  });

  it('is nothing special outside Compose', () => {
    expect(readComposeValues({ AI_URL: "'http://localhost'" })).toEqual({});
  });
});
