import { findPackageJSON } from 'node:module';
import path from 'node:path';

/** A file that ships in this package, found alike from the source and from the bundle. */
export function packagePath(...segments: string[]): string {
  return path.join(path.dirname(findPackageJSON(import.meta.url)!), ...segments);
}
