import type { Plugin } from 'vite';

const RE_EXPORT = /export \{([^}]*)\} from ("[^"]+");/g;

function lazyExports(names: string, source: string, variable: string): string {
  const getters = (names.match(/\w+( as \w+)?/g) ?? []).map(entry => {
    const [name, alias = name] = entry.split(' as ');
    const get = `() => (${variable} ??= require(${source})).${name}`;
    return `Object.defineProperty(exports, "${alias}", { enumerable: true, get: ${get} });`;
  });
  return [`let ${variable};`, ...getters].join('\n');
}

/** Runs each module that a feature's `index.ts` names only on its first use, as Metro does on a phone. */
export function lazyFeaturesPlugin(): Plugin {
  return {
    name: 'lazy-features',
    transform: {
      filter: { id: /mobile\/src\/features\/[^/]+\/index\.ts$/ },
      handler: code => ({
        code: code.replace(RE_EXPORT, (_, names, source, at) =>
          lazyExports(names, source, `module${at}`),
        ),
        map: null,
      }),
    },
  };
}
