import { execFile } from 'node:child_process';
import { glob, mkdir, symlink, writeFile } from 'node:fs/promises';
import { createRequire, findPackageJSON } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { MapDataError } from './map-data-error.ts';
import { builderConfig } from './valhalla-config.ts';

/** Raise it when the builder's settings or Valhalla's tile format change. */
export const GRAPH_VERSION = 2;

const run = promisify(execFile);

/** Builds Valhalla's routing graph into `graphDir`, leaving its scratch files in `workDir`. */
export async function buildGraph(
  extract: string,
  graphDir: string,
  workDir: string,
): Promise<void> {
  // Valhalla tells the format from the file's name.
  const input = path.join(workDir, 'roads.osm.pbf');
  const config = path.join(workDir, 'valhalla.json');
  await mkdir(graphDir);
  await symlink(path.resolve(extract), input);
  await writeFile(config, JSON.stringify(builderConfig(graphDir, workDir)));

  const programs = await programsDir();
  for (const program of ['valhalla_build_admins', 'valhalla_build_tiles']) {
    await run(path.join(programs, program), ['--config', config, input], {
      cwd: workDir,
      maxBuffer: Infinity,
    }).catch(({ signal, code, stdout, stderr }) => {
      const lastLines = `${stdout}${stderr}`.trim().split('\n').slice(-5).join('\n');
      throw new MapDataError(`${program} stopped with ${signal ?? code}:\n${lastLines}`);
    });
  }

  const tiles = await Array.fromAsync(glob('**/*.gph', { cwd: graphDir }));
  if (tiles.length === 0) {
    throw new MapDataError('The extract holds no roads.');
  }
}

/** The package's launcher reports a killed builder as a success, so it is only asked the way. */
async function programsDir(): Promise<string> {
  const manifest = findPackageJSON('@valhallajs/valhallajs', import.meta.url)!;
  const launcher = path.resolve(manifest, '..', createRequire(manifest)(manifest).bin.valhalla);
  const { stdout } = await run(process.execPath, [launcher, 'print_bin_path']);
  return stdout.trim();
}
