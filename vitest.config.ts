import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { closingReporter } from './test/support/closing-reporter.ts';
import { withoutScreens } from './test/support/without-screens.ts';

/** A worker often drives an API and a browser, which together take over 1 GB. */
const MOST_WORKERS = 6;

const WITH_SERVERS = {
  globalSetup: ['test/support/api-setup.ts', 'test/support/cluster-setup.ts'],
  // The first hook to ask for a map builds its routing graph, which takes minutes for a continent.
  hookTimeout: 1_800_000,
  // A starved server or browser can lose a race that no traveller would. The report names each retry.
  retry: 1,
};

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    setupFiles: ['test/support/seed.ts'],
    reporters: ['default', closingReporter],
    testTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
    maxWorkers: Math.max(2, Math.min(availableParallelism(), MOST_WORKERS)),
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{backend/src,dev}/**/*.test.ts'] },
      },
      {
        extends: true,
        // They mock no module, so a worker need not load core again for each file.
        test: { name: 'rules', include: ['core/src/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: { name: 'api', include: ['test/api/**/*.test.ts'], ...WITH_SERVERS },
      },
      {
        extends: true,
        plugins: [withoutScreens],
        test: {
          name: 'phone',
          include: ['mobile/src/**/*.test.ts'],
          setupFiles: ['test/support/native-stand-ins.ts', 'mobile/src/strings.ts'],
          ...WITH_SERVERS,
        },
      },
      {
        extends: true,
        test: {
          name: 'journeys',
          include: ['test/journeys/**/*.test.ts'],
          ...WITH_SERVERS,
          globalSetup: [...WITH_SERVERS.globalSetup, 'test/support/preview-setup.ts'],
          // Each step has a limit of its own, so this one only needs to outlast a slow machine.
          testTimeout: 600_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          ...WITH_SERVERS,
          // A bundle takes minutes while Metro's cache is cold.
          testTimeout: 900_000,
        },
      },
    ],
  },
});
