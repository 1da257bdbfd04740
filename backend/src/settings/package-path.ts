import { findPackageJSON } from 'node:module';
import path from 'node:path';

/** A file that ships in this package, found alike from the source and from the bundle. */
export function packagePath(...segments: string[]): string {
  return path.join(path.dirname(findPackageJSON(import.meta.url)!), ...segments);
}

/** A file that the package's `prepare` script makes, on `npm ci` and on `npm pack`. */
export function generatedPath(name: string): string {
  return packagePath('map-assets', 'generated', name);
}
