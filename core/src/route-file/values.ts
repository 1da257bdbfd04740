import type { z } from 'zod';
import type { LonLat } from '../geo/index.ts';

// What XML 1.0 forbids, which includes all that our databases cannot store.
const UNWRITABLE = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export function writable(text: string): string {
  return text.replace(UNWRITABLE, '');
}

/** Text from a file, made valid for a record's field of `max` characters. */
export function cleanText(text: string, max: number): string {
  const start = writable(text.trim().slice(0, max * 4)).trim();
  return start.length <= max ? start : Array.from(start).slice(0, max).join('').trim();
}

/** As `cleanText`, on one line. */
export function cleanName(text: string, max: number): string {
  const lines = cleanText(text, max * 4).split(/[\t\n\r]/);
  return cleanText(
    lines
      .map(line => line.trim())
      .filter(Boolean)
      .join(' '),
    max,
  );
}

function degrees(text = ''): number {
  // Number reads a blank as 0, and programs on a Brazilian computer may write a decimal comma.
  return Number(text) || (text.trim() ? Number(text.replace(',', '.')) : NaN);
}

export function readPosition(lonText?: string, latText?: string): LonLat | null {
  const lon = degrees(lonText);
  const lat = degrees(latText);
  return lon >= -180 && lon <= 180 && lat >= -90 && lat <= 90 ? [lon, lat] : null;
}

const SHAPING_KIND = /shaping|pass.?through/i;
const SHAPING_NAME = /^shaping(?:[ -]?point)? ?\d*$/i;

/** Kurviger, BRouter and Locus say so in a point's type, and files made from theirs in its name. */
export function marksShaping(name: string, category: string): boolean {
  return SHAPING_KIND.test(category) || SHAPING_NAME.test(name);
}

export function readJson<Value>(schema: z.ZodType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
