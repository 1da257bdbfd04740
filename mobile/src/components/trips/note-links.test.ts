import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { noteRuns } from './note-links';

const urlsIn = note => noteRuns(note).flatMap(run => run.url ?? []);

test.each([
  ['Reserva: https://hotel.example/r?id=7&x=1.', ['https://hotel.example/r?id=7&x=1']],
  ['(veja Http://a.example/Salta_(AR)), depois', ['http://a.example/Salta_(AR)']],
  ['www.camping.example, ou ligue', ['https://www.camping.example']],
  ['Dono: +54 9 387 412-3456\n(41) 99876-5432', ['tel:+5493874123456', 'tel:41998765432']],
  ['+55 (41) 3333-4444 até 22h', ['tel:+554133334444']],
  ['Reserva 4829103375, ARS 1.250.000, +4.830 m, 2027-03-12, -24.7821 -65.4232', []],
  ['javascript:alert(1) file:///x intent://y <a href="z"> https://', []],
])('finds the links of %j', (note, urls) => {
  expect(urlsIn(note)).toEqual(urls);
});

test('any note reads as it was typed, and opens only the web or the dialler', () => {
  const piece = fc.oneof(fc.constantFrom('https://', 'www.', '+55', '(41)', '99876'), fc.string());
  return fc.assert(
    fc.property(fc.array(piece), pieces => {
      const note = pieces.join('');
      expect(noteRuns(note).reduce((text, run) => text + run.text, '')).toBe(note);
      urlsIn(note).forEach(url => expect(url).toMatch(/^(https?:\/\/|tel:\+?\d+$)/));
    }),
  );
});
