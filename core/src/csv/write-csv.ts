import Papa from 'papaparse';
import { Exact, SEPARATORS, type Language } from '../money/index.ts';
import type { Decimal } from '../records/index.ts';

/** A day goes as YYYY-MM-DD text, which a spreadsheet of any region reads as that date. */
export type CsvCell = string | number | { decimal: Decimal } | null;

const DELIMITERS: Record<Language, string> = { pt: ';', en: ',' };
/** Without it, Excel reads accents in the computer's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const SPREADSHEET_DIGITS = 15;
// The library's own escaping would turn a negative figure into text too.
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

function cellText(cell: CsvCell, language: Language): string {
  if (cell === null || typeof cell === 'string') {
    return (cell ?? '').replace(FORMULA, "'$&");
  }
  return Exact(typeof cell === 'number' ? cell : cell.decimal)
    .prec(SPREADSHEET_DIGITS)
    .toFixed()
    .replace('.', SEPARATORS[language].decimal);
}

/** Rows as a spreadsheet set to this language expects them. No text becomes a formula. */
export function writeCsv(rows: readonly (readonly CsvCell[])[], language: Language): string {
  const texts = rows.map(row => row.map(cell => cellText(cell, language)));
  return BYTE_ORDER_MARK + Papa.unparse(texts, { delimiter: DELIMITERS[language] });
}
