import { execFile, type ExecFileException } from 'node:child_process';
import { mkdir, symlink, writeFile } from 'node:fs/promises';
import { createRequire, findPackageJSON } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { builderConfig } from '../../map-data/valhalla-config.ts';

/** Raise it when the builder's settings or Valhalla's tile format change. */
export const GRAPH_VERSION = 2;

type Failure = ExecFileException & { stdout: string; stderr: string };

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
    }).catch((failure: Failure) => {
      throw new Error(explain(program, failure));
    });
  }
}

function explain(program: string, { signal, code, stdout, stderr }: Failure): string {
  if (stdout.includes('Finished with 0 routable ways')) {
    return 'the extract holds no roads.';
  }
  const lastLines = `${stdout}${stderr}`.trim().split('\n').slice(-5);
  return [`${program} stopped with ${signal ?? code}.`, ...lastLines].join('\n');
}

/** The package's launcher reports a killed builder as a success, so it is only asked the way. */
async function programsDir(): Promise<string> {
  const manifest = findPackageJSON('@valhallajs/valhallajs', import.meta.url)!;
  const launcher = path.resolve(manifest, '..', createRequire(manifest)(manifest).bin.valhalla);
  const { stdout } = await run(process.execPath, [launcher, 'print_bin_path']);
  return stdout.trim();
}
