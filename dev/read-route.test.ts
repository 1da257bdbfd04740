import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { gpx, kml, point } from '../core/src/route-file/testing/documents.ts';
import { hasShared, sharedPath } from '../test/support/shared.ts';
import { tempDir } from '../test/support/temp-dir.ts';

const ROOT = path.join(import.meta.dirname, '..');
const FIXTURES = path.join(ROOT, 'core/src/route-file/fixtures');
const scratch = tempDir('read-route');
afterAll(scratch.remove);

function readRoute(files) {
  const { status, stdout } = spawnSync('npm', ['run', '-s', 'read-route', '--', ...files], {
    cwd: ROOT,
    encoding: 'utf8',
    env: { ...process.env, NODE_OPTIONS: '--max-old-space-size=256' },
  });
  return {
    status,
    lines: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
}

const like = ({ name, lat, lon }) => ({ name: name ?? expect.any(String), lat, lon });

function expectResultsOf(folder, corrections = {}) {
  const expected = JSON.parse(readFileSync(path.join(folder, 'expected.json'), 'utf8'));
  const cases = Object.entries({ ...expected, ...corrections });
  const { lines } = readRoute(cases.map(([file]) => path.join(folder, file)));
  cases.forEach(([file, { refusal, stops, min, max, first, last }], index) => {
    const result = lines[index];
    if (refusal) {
      expect(result, file).toEqual({ refusal, cause: expect.any(String) });
    } else if (stops) {
      expect(result, file).toEqual({ stops: stops.map(like) });
    } else {
      expect(result.stops.length, file).toBeGreaterThanOrEqual(min);
      expect(result.stops.length, file).toBeLessThanOrEqual(max);
    }
    if (first) {
      expect([result.stops[0], result.stops.at(-1)], file).toEqual([like(first), like(last)]);
    }
  });
}

test('each fixture gives its expected result', () => expectResultsOf(FIXTURES));

test.skipIf(!hasShared)('each public route file gives its expected result', () =>
  expectResultsOf(sharedPath('route-files', 'public'), {
    // Its pins come in their order along its three lines, not in the file's.
    'gpsbabel-bounds-test.kml': { min: 119, max: 119 },
  }),
);

test('exits 1 only if a file was refused, and still reads the rest', () => {
  const good = 'core/src/route-file/fixtures/bom.gpx';
  expect(readRoute([good]).status).toBe(0);
  expect(readRoute(['missing.gpx', good])).toMatchObject({
    status: 1,
    lines: [{ refusal: 'The file could not be opened' }, { stops: [{}, {}] }],
  });
});

test('refuses files built to exhaust memory, within a 256 MB heap', () => {
  const entities = Array.from(
    { length: 12 },
    (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
  );
  const doctype = `<!DOCTYPE gpx [<!ENTITY e0 "ha">${entities.join('')}]>`;
  const bomb = Buffer.from(zipSync({ 'doc.kml': new Uint8Array(30e6) }));
  const liar = Buffer.from(bomb);
  liar.writeUInt32LE(100, 22);
  liar.writeUInt32LE(100, liar.lastIndexOf('PK\x01\x02') + 24);
  const cases = [
    [gpx(point('wpt', [1, 1], '&e12;')).replace('<gpx', `${doctype}<gpx`), /entities/],
    [kml('<Folder>'.repeat(1e6)), /nested/],
    [kml('<a/>'.repeat(2e5)), /no waypoints/],
    [gpx(`<wpt lat="${'1'.repeat(1e7)}"/>`), /broken on line 3/],
    [bomb, /unzips to more than 10 MB/],
    [liar, /unzips to more than 10 MB/],
    [Buffer.alloc(11e6), /larger than 10 MB/],
  ];
  const files = cases.map(([content], index) => {
    const file = path.join(scratch.path, String(index));
    writeFileSync(file, content);
    return file;
  });

  expect(readRoute(files).lines.map(line => line.cause)).toEqual(
    cases.map(([, cause]) => expect.stringMatching(cause)),
  );
});
