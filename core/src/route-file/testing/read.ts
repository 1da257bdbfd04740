import { readFileSync } from 'node:fs';
import { readRouteFile } from '../index.ts';
import { utf8 } from './documents.ts';

/** One of the samples of how planners write a trip. */
export const meantFile = (name: string) =>
  readFileSync(new URL(`../fixtures/meant/${name}`, import.meta.url));

export const read = (file: string | Uint8Array, options = {}) =>
  readRouteFile(typeof file === 'string' ? utf8(file) : file, options);

export async function routeOf(file: string | Uint8Array, options = {}) {
  const reading = await read(file, options);
  if (reading.outcome !== 'read') {
    throw new Error(`Not read: ${JSON.stringify(reading)}`);
  }
  return reading.route;
}

export const namesOf = async (file: string | Uint8Array) =>
  (await routeOf(file)).stops.map(stop => stop.name);
