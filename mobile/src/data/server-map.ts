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
/** All that 1.0.0 kept of it. */
const savedSource = preference('roads', serverMapSchema.shape.roads);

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

const BUILDS = ['build', 'tileBuild', 'cellBuild'] as const;

type Builds = Partial<Omit<ServerMap, 'roads'>>;

export function isSameMap(a: Builds, b: Builds): boolean {
  return BUILDS.every(name => a[name] === b[name]);
}

/** For the builds that an answer names, which may be the first sign of a new map. */
export function noticeBuilds(named: Builds = {}): void {
  if (BUILDS.some(name => named[name] && named[name] !== useServerMap.getState()[name])) {
    void job?.wake();
  }
}

export const attachServerMap: Attach = async () => {
  useServerMap.setState((await saved.read()) ?? { roads: (await savedSource.read()) ?? 'osm' });
  const { wake, stop } = (job = startNetworkJob(async signal => {
    const { status, ...map } = await fetchHealth(signal);
    const before = useServerMap.getState();
    useServerMap.setState(map);
    if (before.build && !isSameMap(before, map)) {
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
