import { healthSchema } from '@sulear/core/contract';
import { AppState } from 'react-native';
import type { z } from 'zod';
import { create } from 'zustand';
import { preference } from '../platform/preferences';
import { fetchHealth } from './api/health';
import { startNetworkJob, type NetworkJob } from './network-job';
import { queryClient } from './server-data';
import type { Attach } from './workspace';

const LOOK_AGAIN_MS = 10 * 60_000;

const serverMapSchema = healthSchema.omit({ status: true });
type ServerMap = z.infer<typeof serverMapSchema>;

const saved = preference('serverMap', serverMapSchema);

/** The map that the server has, as it last said. Each answer sets it anew. */
export const useServerMap = create<ServerMap>(() => ({
  roads: 'osm',
  build: null,
  tileBuild: null,
  cellBuild: null,
}));

/** As a query's `meta`, it has the query asked again on a new map. The old answer shows meanwhile. */
export const FROM_THE_MAP = { fromTheMap: true };

let job: NetworkJob | undefined;

/** For the build that an answer names, which may be the first sign of a new map. */
export function noticeBuild(build: string | null | undefined): void {
  if (build && build !== useServerMap.getState().build) {
    void job?.wake();
  }
}

export const attachServerMap: Attach = async () => {
  useServerMap.setState((await saved.read()) ?? {});
  const { wake, stop } = (job = startNetworkJob(async signal => {
    const { status, ...map } = await fetchHealth(signal);
    const { build, tileBuild } = useServerMap.getState();
    useServerMap.setState(map);
    if (build && (build !== map.build || tileBuild !== map.tileBuild)) {
      void queryClient.invalidateQueries({ predicate: ({ meta }) => meta === FROM_THE_MAP });
    }
    await saved.save(map);
  }));
  const timer = setInterval(() => AppState.currentState === 'active' && wake(), LOOK_AGAIN_MS);
  return () => {
    clearInterval(timer);
    return stop();
  };
};
