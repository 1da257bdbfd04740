import { existsSync, globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from 'plist';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ROOT } from '../../dev/stack/paths.ts';
import { fonts } from '../../mobile/src/theme/index.ts';
import { tempDir } from '../support/temp-dir.ts';
import { reactNative, run } from './run.ts';

const MOBILE = path.join(ROOT, 'mobile');
const read = (file: string) => readFileSync(path.join(MOBILE, file), 'utf8');
const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, it]) => it);
const missing = (folder: string, files: string[]) =>
  files.filter(file => !existsSync(path.join(MOBILE, folder, file)));
/** Geist_700Bold.ttf holds Geist-Bold. */
const familyOf = (file: string) => path.basename(file, '.ttf').replace(/_\d+/, '-');

const { dependencies, version } = JSON.parse(read('package.json'));
const FAMILIES = Object.values(fonts).sort();

it('links every native library on both platforms, and generates its bindings', async () => {
  const native = Object.keys(dependencies).filter(name =>
    existsSync(path.join(ROOT, 'node_modules', name, 'android')),
  );
  const config = JSON.parse(await reactNative('config'));
  const linked = Object.values(config.dependencies).filter(
    ({ platforms }) => platforms.ios?.podspecPath && platforms.android?.packageInstance,
  );
  expect(native).toContain('@maplibre/maplibre-react-native');
  expect(linked.map(({ name }) => name).sort()).toEqual(native.sort());
  expect(config.project.android.applicationId).toBe('app.sulear');

  const out = tempDir('codegen');
  onTestFinished(out.remove);
  const codegen = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  await run([process.execPath, codegen, '-p', MOBILE, '-t', 'all', '-o', out.path]);
  const manifests = native.map(name => JSON.parse(read(`../node_modules/${name}/package.json`)));
  for (const library of manifests.flatMap(({ codegenConfig }) => codegenConfig?.name ?? [])) {
    for (const platform of ['android', 'ios']) {
      expect(globSync(`**/${platform}/**/${library}*`, { cwd: out.path }), library).not.toEqual([]);
    }
  }
});

describe('the Android project', () => {
  const gradle = read('android/app/build.gradle');

  it('names only files that exist, among them the fonts of the theme', () => {
    const files = captures(gradle, /"\$repository\/([^"%]+)/g);
    const plugins = captures(read('android/settings.gradle'), /includeBuild\(.([^"']+)/g);
    expect([...missing('..', files), ...missing('android', plugins)]).toEqual([]);
    const fontFiles = files.filter(file => file.endsWith('.ttf'));
    expect(fontFiles.map(familyOf).sort()).toEqual(FAMILIES);
  });

  it('asks for the network and location, whatever its npm libraries ask for', () => {
    const own = read('android/app/src/main/AndroidManifest.xml');
    const libraries = `../node_modules/{${Object.keys(dependencies)}}/android/src/main/AndroidManifest*.xml`;
    const all = [own, ...globSync(libraries, { cwd: MOBILE }).map(read)].join();
    const asked = new Set(captures(all, /android\.permission\.(\w+)/g));
    const removed = new Set(captures(own, /android\.permission\.(\w+)" tools:node="remove"/g));
    expect(all).toContain('com.oblador.keychain');
    expect([...asked.difference(removed)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
    ]);
  });
});

describe('the iOS project', () => {
  const source = read('ios/Sulear.xcodeproj/project.pbxproj');
  const { objects } = parseXcodeProject(source);
  const ofKind = (isa: string) => Object.values(objects).filter(object => object.isa === isa);
  const [{ files }] = ofKind('PBXResourcesBuildPhase');
  const resources = files
    .map(id => objects[objects[id].fileRef])
    .flatMap(file => file.children?.map(id => objects[id].path) ?? file.path);
  const info = plist.parse(read('ios/Sulear/Info.plist'));

  it('names only objects and files that exist', () => {
    expect(captures(source, /\b([\dA-F]{24})\b/g).filter(id => !objects[id])).toEqual([]);
    const scripts = captures(source, / (\.\.\/[\w@/.-]+)/g);
    expect(scripts).toContain('../scripts/check-settings.js');
    expect(missing('ios', [...resources, ...scripts])).toEqual([]);
  });

  it("has the app's id and the package's version", () => {
    const [{ buildConfigurationList }] = ofKind('PBXNativeTarget');
    const identity = { PRODUCT_BUNDLE_IDENTIFIER: 'app.sulear', MARKETING_VERSION: version };
    expect(
      objects[buildConfigurationList].buildConfigurations.map(id => objects[id].buildSettings),
    ).toMatchObject([identity, identity]);
  });

  it('bundles and registers the fonts of the theme, and the icons', () => {
    const fontFiles = resources.filter(file => file.endsWith('.ttf'));
    expect(fontFiles.map(familyOf).sort()).toEqual(FAMILIES);
    expect(info.UIAppFonts.sort()).toEqual(
      [...fontFiles.map(file => path.basename(file)), 'MaterialDesignIcons.ttf'].sort(),
    );
  });

  it.for(['en', 'pt-BR'])('words each permission in %s', language => {
    const strings = `Sulear/${language}.lproj/InfoPlist.strings`;
    expect(resources).toContain(strings);
    expect(captures(read(`ios/${strings}`), /^"(\w+)" = ".+";$/gm)).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
  });
});
