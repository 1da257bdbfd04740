import { execFileSync } from 'node:child_process';
import { symlink, writeFile } from 'node:fs/promises';
import { createRequire, findPackageJSON } from 'node:module';
import path from 'node:path';
import type { ValhallaConfig } from '@valhallajs/valhallajs';
import { graphFault } from '../../map-data/graph-archive.ts';
import defaults from '../../map-data/valhalla-defaults.json' with { type: 'json' };
import type { MapPart, PartJob } from '../part.ts';
import { runTool } from '../run-tool.ts';
import { packGraph } from './pack-graph.ts';

export const graphPart: MapPart = {
  kind: 'graph',
  // The builder's settings and Valhalla's tile format count too.
  suffix: '-v3',
  label: 'routing graph',
  isWhole: async graphDir => (await graphFault(graphDir)) === null,
  build: buildGraph,
};

/** The stages of Valhalla's tile builder, each with the words in its log that open it. */
const STAGES: [opening: string, stage: string][] = [
  ['Parsing ways', 'reading roads'],
  ['Parsing files for nodes', 'reading their points'],
  ['Creating graph edges', 'joining roads'],
  ['Writing tile manifest', 'cutting the graph into tiles'],
  ['Enhancing local graph', 'working out turns and speeds'],
  ['GraphFilter', 'dropping footpaths'],
  ['HierarchyBuilder', 'ranking roads'],
  ['Validating, finishing', 'checking the graph'],
];

async function buildGraph({ extract, out, scratchDir, report }: PartJob): Promise<void> {
  // Valhalla tells the format from the file's name.
  const input = path.join(scratchDir, 'roads.osm.pbf');
  const config = path.join(scratchDir, 'valhalla.json');
  const tileDir = path.join(scratchDir, 'tiles');
  await symlink(path.resolve(extract), input);
  await writeFile(config, JSON.stringify(builderConfig(tileDir, scratchDir)));

  let hasRoads = true;
  function onLine(line: string): void {
    hasRoads &&= !line.includes('Finished with 0 routable ways');
    const index = STAGES.findIndex(([opening]) => line.includes(opening));
    if (index >= 0) {
      report(`${STAGES[index]![1]} (${index + 1} of ${STAGES.length})`);
    }
  }

  report('reading borders');
  const programs = programsDir();
  for (const program of ['valhalla_build_admins', 'valhalla_build_tiles']) {
    await runTool(path.join(programs, program), ['--config', config, input], {
      cwd: scratchDir,
      onLine,
    }).catch(failure => {
      throw hasRoads ? failure : new Error('the extract holds no roads.');
    });
  }
  report('packing the graph');
  await packGraph(tileDir, out);
}

function builderConfig(tileDir: string, scratchDir: string): ValhallaConfig {
  return {
    ...defaults,
    logging: { type: 'std_out', color: false },
    mjolnir: {
      ...defaults.mjolnir,
      tile_dir: tileDir,
      admin: path.join(scratchDir, 'admin.sqlite'),
      include_bicycle: false,
      include_pedestrian: false,
      // Shortcuts and a border penalty together send some legs on long detours.
      shortcuts: false,
    },
  };
}

/** The package's launcher reports a killed builder as a success, so it is only asked the way. */
function programsDir(): string {
  const manifest = findPackageJSON('@valhallajs/valhallajs', import.meta.url)!;
  const launcher = path.resolve(manifest, '..', createRequire(manifest)(manifest).bin.valhalla);
  return execFileSync(process.execPath, [launcher, 'print_bin_path'], { encoding: 'utf8' }).trim();
}
