import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ROOT } from '../../dev/stack/paths.ts';
import { tempDir } from '../support/temp-dir.ts';
import { reactNative, run } from './run.ts';

const HERMESC_BUILD = { 'linux x64': 'linux64-bin', 'darwin arm64': 'osx-bin' }[
  `${process.platform} ${process.arch}`
];
const LACKED_BY_HERMES = /\.(toSorted|formatToParts)\(|\bIntl\.(DisplayNames|Segmenter)\b/g;
const NOT_FOR_PHONES =
  /^(dev|test)\/|\.web\.\w+$|^(core|mobile)\/.*(\/testing\/|\.test\.)|node_modules\/(maplibre-gl|react-dom|react-native-web)\//;

const out = tempDir('bundles');
afterAll(out.remove);

/** As Gradle and Xcode ask for it: Hermes needs no minifying. */
async function releaseBundle(platform: string, ...options: string[]) {
  const file = path.join(out.path, `${platform}.js`);
  const command = 'bundle --entry-file index.js --dev false --minify false';
  const outputs = ['--bundle-output', file, '--sourcemap-output', `${file}.map`];
  await reactNative(...command.split(' '), '--platform', platform, ...outputs, ...options);
  const { sections } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const sources = sections.flatMap(({ map }) => map.sources);
  return { file, sources: sources.map(source => path.relative(ROOT, source)) };
}

describe.for(['ios', 'android'])('the %s release bundle', platform => {
  let bundle;
  beforeAll(async () => {
    bundle = await releaseBundle(platform);
  });

  it('holds the native files, and no web twin, test or file from dev/', () => {
    expect(bundle.sources).toContain('mobile/src/platform/map/MapCanvas.tsx');
    expect(bundle.sources.filter(source => NOT_FOR_PHONES.test(source))).toEqual([]);
  });

  it('calls no built-in that Hermes lacks', () => {
    expect(readFileSync(bundle.file, 'utf8').match(LACKED_BY_HERMES)).toBeNull();
  });

  // The compiler also checks every regular expression against Hermes's own engine.
  it('compiles to Hermes bytecode', async ({ skip }) => {
    skip(!HERMESC_BUILD, 'hermesc has no build for this machine');
    const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BUILD}/hermesc`;
    await run([hermesc, '-O0', '-w', '-emit-binary', '-out', `${bundle.file}.hbc`, bundle.file]);
    expect(readFileSync(`${bundle.file}.hbc`).toString('hex', 0, 8)).toBe('c61fbc03c103191f');
  });
});

it("bundles the local billing only with dev/'s own Metro config", async () => {
  const { sources } = await releaseBundle('android', '--config', '../dev/app/metro.config.js');
  expect(sources).toContain('dev/app/local-billing.ts');
});
