import path from 'node:path';
import type { ESLint, Rule } from 'eslint';
import { stemOf, stepOf, targetOf } from './folder-cycles.ts';

const ROOT = path.join(import.meta.dirname, '../..');

/** The folders of `mobile/src/`. Each may import those after it. */
const LAYERS = ['navigation', 'features', 'components', 'data', 'platform', 'i18n', 'theme'];

const SCREENS = /^mobile\/src\/features\/[^/]+\/screens\//;
const INDEX = /^mobile\/src\/features\/[^/]+(\/index)?$/;
const PLUMBING = /^mobile\/src\/(data\/(api|db|sync)\/|features\/.*[/-](api|queries)$)/;
const STORE = /^mobile\/src\/features\/.*[/-]store$/;
const JOB_OR_DIALOG = /[/-](job|actions|feedback)$/;

/** Both ends are paths from the root, with no extension. */
interface Import {
  from: string;
  to: string;
  typesOnly: boolean;
  exportsAll: boolean;
}

/** Gives what is wrong with an import, if anything is. */
type Judge = (found: Import, options: Rule.RuleContext['options']) => string | false | undefined;

function importRule(judge: Judge): Rule.RuleModule {
  return {
    meta: { type: 'problem', schema: false },
    create: context => ({
      'Literal.source[value=/^\\./]'(source: Extract<Rule.Node, { type: 'Literal' }>): void {
        const file = path.relative(ROOT, context.filename);
        const statement: { type: string; importKind?: string } = source.parent!;
        const found = {
          from: stemOf(file),
          to: targetOf(file, String(source.value)),
          typesOnly: statement.importKind === 'type',
          exportsAll: statement.type === 'ExportAllDeclaration',
        };
        const message = judge(found, context.options);
        if (message) {
          context.report({ node: source, message });
        }
      },
    }),
  };
}

function layerOf(file: string): number {
  return LAYERS.indexOf(file.split('/')[2]!);
}

function featureOf(file: string): string | undefined {
  return /^mobile\/src\/features\/([^/]+)/.exec(file)?.[1];
}

const arrows = importRule(({ from, to }) => {
  // The files at the top of src/ put the app together, and may import anything.
  const isInFolder = /^mobile\/src\/.+\//.test(from);
  const pointsDown = layerOf(from) >= 0 && layerOf(to) >= layerOf(from);
  return (
    isInFolder &&
    to.startsWith('mobile/src/') &&
    !pointsDown &&
    `Imports point down: ${LAYERS.join(' -> ')}.`
  );
});

const throughIndex = importRule(({ from, to }) => {
  const feature = featureOf(to);
  if (!feature) {
    return false;
  }
  return feature === featureOf(from)
    ? INDEX.test(to) && "Inside a feature, import the file itself, not the feature's index.ts."
    : !INDEX.test(to) && `Use another feature through its index: features/${feature}/index.ts.`;
});

const lazyIndex = importRule(
  ({ from, exportsAll }) =>
    INDEX.test(from) &&
    exportsAll &&
    'Name each export. Metro loads a named export on first use, but `export *` at once.',
);

const screensOnTop = importRule(({ from, to, typesOnly }) =>
  SCREENS.test(from)
    ? PLUMBING.test(to) && !typesOnly && 'Screens read stores and call actions, not SQL or the API.'
    : SCREENS.test(to) && !INDEX.test(from) && 'Only screens and index.ts import from screens/.',
);

const plainStore = importRule(
  ({ from, to }) =>
    STORE.test(from) &&
    JOB_OR_DIALOG.test(to) &&
    'A store holds state. Jobs go in job.ts, and dialogs in actions.ts.',
);

const noCycles = importRule(({ from, to }, options) => {
  const [first, second] = stepOf(from, to);
  const cycle = (options as string[][]).find(names =>
    names.some((name, index) => name === first && names[index + 1] === second),
  );
  return (
    cycle && `Folders import each other: ${cycle.map(name => path.basename(name)).join(' -> ')}.`
  );
});

/** The rules of docs/architecture.md. They go by paths alone, so a new feature needs no entry. */
export const layout: ESLint.Plugin = {
  rules: {
    arrows,
    'through-index': throughIndex,
    'lazy-index': lazyIndex,
    'screens-on-top': screensOnTop,
    'plain-store': plainStore,
    'no-cycles': noCycles,
  },
};
