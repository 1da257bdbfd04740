import { readFileSync } from 'node:fs';
import { packagePath } from '../settings/package-path.ts';
import type { Resource } from './resource.ts';

const SPRITE_FILES = {
  'sprite.json': 'application/json',
  'sprite.png': 'image/png',
  'sprite@2x.json': 'application/json',
  'sprite@2x.png': 'image/png',
};

export function readSprites(): Map<string, Resource> {
  return new Map(
    Object.entries(SPRITE_FILES).map(([name, type]) => [
      name,
      { type, body: readFileSync(packagePath('map-assets', 'sprites', name)) },
    ]),
  );
}
