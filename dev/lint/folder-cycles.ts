import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const RELATIVE_IMPORT = /\b(?:from |import |import\()'(\.[^']*)'/g;

export type Step = [from: string, to: string];

/** A path without its extension, so that a file and an import of it read the same. */
export function stemOf(file: string): string {
  return file.replace(/(\.web)?\.tsx?$/, '');
}

export function targetOf(file: string, source: string): string {
  return stemOf(path.join(path.dirname(file), source));
}

/** The two neighbours that an import joins: from `a/b/c` to `a/d/e` is from `a/b` to `a/d`. */
export function stepOf(from: string, to: string): Step {
  const [own, other] = [from.split('/'), to.split('/')];
  const depth = own.findIndex((name, index) => name !== other[index]) + 1;
  return [own.slice(0, depth).join('/'), other.slice(0, depth).join('/')];
}

function shortestCycle(start: string, imports: Map<string, Set<string>>): string[] | null {
  const trails = new Map([[start, [start]]]);
  for (const [last, trail] of trails) {
    for (const next of imports.get(last) ?? []) {
      if (next === start) {
        return [...trail, start];
      }
      if (!trails.has(next)) {
        trails.set(next, [...trail, next]);
      }
    }
  }
  return null;
}

/** For each folder that imports itself through its neighbours, the shortest way that it does. */
export function folderCycles(root: string, pattern: string, exclude: string[]): string[][] {
  const imports = new Map<string, Set<string>>();
  const folders = new Set<string>();
  for (const file of globSync(pattern, { cwd: root, exclude }).sort()) {
    const code = readFileSync(path.join(root, file), 'utf8');
    for (const [, source] of code.matchAll(RELATIVE_IMPORT)) {
      const [from, to] = stepOf(stemOf(file), targetOf(file, source!));
      imports.set(from, (imports.get(from) ?? new Set<string>()).add(to));
      if (file.startsWith(`${from}/`)) {
        folders.add(from);
      }
    }
  }
  return [...folders].map(folder => shortestCycle(folder, imports)).filter(cycle => cycle !== null);
}
