import { startCluster } from './database.ts';

/** Vitest's global set-up. The first project to ask starts the cluster, and the rest share it. */
export default async function setup() {
  if (process.env.TEST_CLUSTER_URL) {
    return;
  }
  const cluster = await startCluster({ disposable: true });
  process.env.TEST_CLUSTER_URL = cluster.url;
  return () => {
    delete process.env.TEST_CLUSTER_URL;
    return cluster.remove();
  };
}
