import { MAX_VIA } from '@sulear/core/records';
import { WIDE_SEARCH_KM } from '@sulear/core/routing';
import type { ValhallaConfig } from '@valhallajs/valhallajs';
import { graphArchive } from './graph-archive.ts';
// What `valhalla build_config` prints, less its paths and servers. That program needs Python.
import defaults from './valhalla-defaults.json' with { type: 'json' };

/** More than half way round the Earth, so that no pair is refused for its distance. */
const LONGEST_LEG_METRES = 21_000_000;
const LEG_LIMITS = { max_distance: LONGEST_LEG_METRES, max_locations: MAX_VIA + 2 };
const MOST_POINTS_IN_A_LEG = 5_000_000;

/** Each thread of Node's pool keeps its own search labels. More makes no route faster. */
const LABELS_KEPT_PER_THREAD = 200_000;

export function routerConfig(graphDir: string): ValhallaConfig {
  const limits = defaults.service_limits;
  const search = limits.hierarchy_limits.bidirectional_astar;
  return {
    ...defaults,
    // Valhalla's log can hold coordinates.
    logging: { type: '' },
    // Threads map the archive into memory and share its pages, so no tile is copied or too large.
    // Keep the default cache: the LRU one counts a mapped tile in as 1 KB but out at its full size.
    mjolnir: { ...defaults.mjolnir, tile_extract: graphArchive(graphDir) },
    thor: { ...defaults.thor, max_reserved_labels_count_bidir_astar: LABELS_KEPT_PER_THREAD },
    service_limits: {
      ...limits,
      hierarchy_limits: {
        ...limits.hierarchy_limits,
        allow_modification: true,
        bidirectional_astar: {
          ...search,
          max_expand_within_distance: {
            ...search.max_expand_within_distance,
            1: WIDE_SEARCH_KM * 1000,
          },
        },
      },
      auto: { ...limits.auto, ...LEG_LIMITS },
      trace: { ...limits.trace, max_distance: LONGEST_LEG_METRES, max_shape: MOST_POINTS_IN_A_LEG },
      motorcycle: { ...limits.motorcycle, ...LEG_LIMITS },
    },
  };
}
