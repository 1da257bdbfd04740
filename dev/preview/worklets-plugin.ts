import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import worklets from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE = path.join(
  import.meta.dirname,
  '../../node_modules/.cache/worklets',
  worklets.version,
);

async function workletize(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
    ],
  });
  return result!.code!;
}

/** Reanimated learns what an animation depends on from this Babel pass, the build's slow step. */
export function workletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /\.[jt]sx?$/,
        code: /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w+Gesture)\(/,
      },
      async handler(code, id) {
        const cached = path.join(CACHE, hash('sha1', id + code));
        if (!existsSync(cached)) {
          await mkdir(CACHE, { recursive: true });
          await writeFile(`${cached}.${process.pid}`, await workletize(code, id));
          await rename(`${cached}.${process.pid}`, cached);
        }
        return { code: await readFile(cached, 'utf8'), map: null };
      },
    },
  };
}
