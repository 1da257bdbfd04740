import { getEncoding } from 'encoding-sniffer/sniffer';
import Papa from 'papaparse';
import type { Steps } from '../steps/index.ts';

const BYTES_PER_STEP = 65_536;
const CHARS_PER_STEP = 4096;
const MAX_ROW_CHARS = 262_144;
const MAX_COLUMNS = 100;
/** The apostrophe that `writeCsv` puts before what would pass for a formula. */
const FORMULA_GUARD = /^'(?=\s*[=+\-@])/;

/** Most likely, a quotation mark was opened and never closed. */
export class RowTooLong extends Error {}

function* decode(bytes: Uint8Array, defaultEncoding: string): Steps<string[]> {
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding, maxBytes: 4 }));
  const parts = [];
  for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
    parts.push(decoder.decode(bytes.subarray(at, at + BYTES_PER_STEP), { stream: true }));
    yield;
  }
  return parts;
}

/** Excel's plain "CSV" is in Windows-1252, and does not say so. */
export function* csvText(bytes: Uint8Array): Steps<string> {
  const parts = yield* decode(bytes, 'utf-8');
  const isMisread = parts.some(part => part.includes('\ufffd'));
  return (isMisread ? yield* decode(bytes, 'windows-1252') : parts).join('');
}

/** The rows that hold anything, with their cells trimmed, a few at a time. */
export function* csvRows(text: string, delimiter: string): Generator<string[][], void, void> {
  const newline = text.includes('\n') ? '\n' : '\r';
  let size = CHARS_PER_STEP;
  for (let at = 0; at < text.length;) {
    // Papa Parse drops a byte order mark, and then counts from after it.
    at += Number(text[at] === '\ufeff');
    const rows: Papa.ParseStepResult<string[]>[] = [];
    const part = text.slice(at, at + size);
    Papa.parse<string[]>(part, {
      delimiter,
      newline,
      fastMode: false,
      step: row => rows.push(row),
    });
    const isLast = at + size >= text.length;
    // The last row of a part may be cut short, and is read again with the next.
    const whole = isLast ? rows : rows.slice(0, -1);
    at += isLast ? size : (whole.at(-1)?.meta.cursor ?? 0);
    size = whole.length > 0 ? CHARS_PER_STEP : size * 2;
    if (size > MAX_ROW_CHARS) {
      throw new RowTooLong();
    }
    yield whole
      .filter(({ data }) => data.join('').trim())
      .map(({ data }) =>
        data
          .slice(0, MAX_COLUMNS)
          .map(cell => cell.replace(FORMULA_GUARD, '').replace(/\r\n?/g, '\n').trim()),
      );
  }
}
