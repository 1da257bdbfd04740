import path from 'node:path';
import type { ValhallaConfig } from '@valhallajs/valhallajs';
// What `valhalla build_config` prints, less its paths and servers. That program needs Python.
import defaults from './valhalla-defaults.json' with { type: 'json' };

/** More than half way round the Earth, so that no pair is refused for its distance. */
const LONGEST_LEG_METRES = 21_000_000;

/** Each thread of Node's pool keeps its own tiles and search labels. More makes no route faster. */
const TILE_BYTES_PER_THREAD = 40 * 1024 * 1024;
const LABELS_KEPT_PER_THREAD = 200_000;

export function builderConfig(graphDir: string, workDir: string): ValhallaConfig {
  return {
    ...defaults,
    logging: { type: 'std_out', color: false },
    mjolnir: {
      ...defaults.mjolnir,
      tile_dir: graphDir,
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
    mjolnir: {
      ...defaults.mjolnir,
      tile_dir: graphDir,
      use_lru_mem_cache: true,
      // Otherwise the limit holds only between routes, and a long one loads half the continent.
      lru_mem_cache_hard_control: true,
      max_cache_size: TILE_BYTES_PER_THREAD,
    },
    thor: { ...defaults.thor, max_reserved_labels_count_bidir_astar: LABELS_KEPT_PER_THREAD },
    service_limits: {
      ...limits,
      auto: { ...limits.auto, max_distance: LONGEST_LEG_METRES },
      motorcycle: { ...limits.motorcycle, max_distance: LONGEST_LEG_METRES },
    },
  };
}
