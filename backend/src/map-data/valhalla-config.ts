import path from 'node:path';
import type { ValhallaConfig } from '@valhallajs/valhallajs';
// What `valhalla build_config` prints, less its paths and servers. That program needs Python.
import defaults from './valhalla-defaults.json' with { type: 'json' };

/** More than half way round the Earth, so that no pair is refused for its distance. */
const LONGEST_LEG_METRES = 21_000_000;

/** One archive is mapped into memory once. Loose tiles would be copied for every thread. */
export function graphArchive(graphDir: string): string {
  return path.join(graphDir, 'tiles.tar');
}

export function builderConfig(workDir: string): ValhallaConfig {
  return {
    ...defaults,
    logging: { type: 'std_out', color: false },
    mjolnir: {
      ...defaults.mjolnir,
      tile_dir: path.join(workDir, 'tiles'),
      admin: path.join(workDir, 'admin.sqlite'),
      include_bicycle: false,
      include_pedestrian: false,
      // Shortcuts and a border penalty together send some legs on long detours.
      shortcuts: false,
    },
  };
}

export function routerConfig(graphDir: string): ValhallaConfig {
  const limits = defaults.service_limits;
  return {
    ...defaults,
    // Valhalla's log can hold coordinates.
    logging: { type: '' },
    mjolnir: { ...defaults.mjolnir, tile_extract: graphArchive(graphDir) },
    service_limits: {
      ...limits,
      auto: { ...limits.auto, max_distance: LONGEST_LEG_METRES },
      motorcycle: { ...limits.motorcycle, max_distance: LONGEST_LEG_METRES },
    },
  };
}
