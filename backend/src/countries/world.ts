import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit/function/once';
import { generatedPath } from '../settings/package-path.ts';
import { Outline, type Country } from './outline.ts';

/** The list of countries, and the coordinates of all their rings in the same order. */
export const BORDER_FILES = {
  countries: generatedPath('countries.json'),
  coordinates: generatedPath('borders.float32'),
};

/** Every country with its territorial sea, smallest first, so French Guiana comes before France. */
export const worldOutlines = once((): Outline[] => {
  const countries: Country[] = JSON.parse(readFileSync(BORDER_FILES.countries, 'utf8'));
  const { buffer, byteOffset, length } = readFileSync(BORDER_FILES.coordinates);
  const coordinates = new Float32Array(buffer, byteOffset, length / Float32Array.BYTES_PER_ELEMENT);
  return countries.map(country => new Outline(country, coordinates));
});
