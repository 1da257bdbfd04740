import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { writeCsv } from './index.ts';

const readBack = text =>
  Papa.parse(writeCsv([['a', text]], 'pt'), { delimiter: ';', newline: '\r\n' }).data;

test('each language has its own separators, and figures are never grouped or in powers', () => {
  const rows = [
    ['Observação'],
    ['2027-01-09', { decimal: '48500.50' }, -1e-7, null, 'Pão, "leite"'],
  ];
  expect(writeCsv(rows, 'pt')).toBe(
    '\ufeffObservação\r\n2027-01-09;48500,5;-0,0000001;;"Pão, ""leite"""',
  );
  expect(writeCsv(rows, 'en')).toContain('2027-01-09,48500.5,-0.0000001,,"Pão');
});

test.each(['=1+1', '+55 11 5555', '-10% off', '@hostel', '=A1\nsecond line', ' =A1'])(
  '%j stays text',
  note => {
    expect(readBack(note)).toEqual([['a', `'${note}`]]);
  },
);

test('any other note reads back whole, in its own cell', () => {
  const anyNote = fc.string({ unit: fc.constantFrom(...'ç;,"\n\r =') }).map(rest => `x${rest}`);
  return fc.assert(
    fc.property(anyNote, note => {
      expect(readBack(note)).toEqual([['a', note]]);
    }),
  );
});
