import { healthSchema, type Health } from '@sulear/core/contract';
import { create } from 'zustand';
import { startNetworkJob } from '../../data/network-job';
import type { Attach } from '../../data/workspace';
import { preference } from '../../platform/preferences';
import { fetchRoads } from './api';

const savedRoads = preference('roads', healthSchema.shape.roads);

/** Which roads the server routes on, as it last said. */
export const useRoads = create<Health['roads']>(() => 'osm');

export const attachRoads: Attach = async () => {
  useRoads.setState((await savedRoads.read()) ?? 'osm', true);
  return startNetworkJob(async signal => {
    const roads = await fetchRoads(signal);
    useRoads.setState(roads, true);
    await savedRoads.save(roads);
  }).stop;
};
