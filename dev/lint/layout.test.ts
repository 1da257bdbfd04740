import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ESLint } from 'eslint';
import { expect, onTestFinished, test } from 'vitest';
import { tempDir } from '../../test/support/temp-dir.ts';
import { ROOT } from '../stack/paths.ts';
import { folderCycles } from './folder-cycles.ts';

const project = new ESLint({ cwd: ROOT });

async function lint(file, code, eslint = project) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `mobile/src/${file}` });
  return messages;
}

const using = source => `export { thing } from '${source}';`;

// No feature is called `novel`, so these also show that a new one is covered.
test.each([
  ['data/a.ts', using('../features/trips'), 'layout/arrows'],
  ['platform/a.ts', using('../data/library'), 'layout/arrows'],
  ['components/ui/A.tsx', using('../../features/trips'), 'layout/arrows'],
  ['features/novel/a.ts', using('../../navigation/tabs'), 'layout/arrows'],
  ['features/novel/a.ts', using('../../startup'), 'layout/arrows'],
  ['stores/a.ts', using('../data/library'), 'layout/arrows'],
  ['features/novel/a.ts', using('../trips/actions'), 'layout/through-index'],
  ['features/novel/a.ts', "void import('../trips/actions');", 'layout/through-index'],
  ['navigation/a.ts', using('../features/novel/store'), 'layout/through-index'],
  ['features/novel/screens/A.tsx', using('..'), 'layout/through-index'],
  ['features/novel/index.ts', "export * from './store';", 'layout/lazy-index'],
  ['features/novel/job.ts', using('./screens/A'), 'layout/screens-on-top'],
  ['features/novel/screens/A.tsx', using('../api'), 'layout/screens-on-top'],
  ['features/novel/screens/A.tsx', using('../../../data/db/record-book'), 'layout/screens-on-top'],
  ['features/novel/store.ts', using('../../data/network-job'), 'layout/plain-store'],
  ['features/novel/store.ts', using('../../components/ui/feedback'), 'layout/plain-store'],
  ['features/novel/a.ts', using('react-native-keychain'), 'no-restricted-imports'],
  ['platform/a.ts', using('../../../dev/app/local-billing'), 'no-restricted-imports'],
])('in %s, %s breaks %s', async (file, code, rule) => {
  expect(await lint(file, code)).toMatchObject([{ ruleId: rule }]);
});

test.each([
  ['App.tsx', using('./navigation/SessionGate')],
  ['navigation/a.ts', using('../features/novel')],
  ['features/novel/index.ts', using('./screens/A')],
  ['features/novel/screens/list/A.tsx', using('../../../trips')],
  ['features/novel/screens/A.tsx', using('../store')],
  ['features/novel/screens/A.tsx', "import type { T } from '../api'; export type U = T;"],
  ['features/novel/job.ts', using('../../data/db/record-book')],
  ['platform/a.ts', using('react-native-keychain')],
])('in %s, %s is allowed', async (file, code) => {
  expect(await lint(file, code)).toEqual([]);
});

test('a cycle of folders is named at each import that makes it, however long it is', async () => {
  const files = {
    'features/a/screens/A.tsx': using('../../b'),
    'features/b/job.ts': using('../c'),
    'features/c/actions.ts': using('../a'),
    'features/d/job.ts': using('../a'),
  };
  const root = tempDir('cycles');
  onTestFinished(root.remove);
  for (const [name, code] of Object.entries(files)) {
    const file = path.join(root.path, 'mobile/src', name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, code);
  }
  const rules = { 'layout/no-cycles': ['error', ...folderCycles(root.path, '**/*.ts*', [])] };
  const eslint = new ESLint({ cwd: ROOT, overrideConfig: { rules } });

  const found = await Promise.all(Object.entries(files).map(entry => lint(...entry, eslint)));
  const cycle = [{ message: 'Folders import each other: a -> b -> c -> a.' }];
  expect(found).toMatchObject([cycle, cycle, cycle, []]);
});
