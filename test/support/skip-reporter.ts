import path from 'node:path';
import type { Reporter } from 'vitest/node';
import { hasShared } from './shared.ts';

/** Ends a run that lacked ../shared with one line on the tests that it left out. */
export const skipReporter: Reporter = {
  onTestRunEnd(modules) {
    const skipped = modules.flatMap(module => [...module.children.allTests('skipped')]);
    if (!hasShared && skipped.length > 0) {
      const files = new Set(skipped.map(test => path.basename(test.module.moduleId, '.test.ts')));
      console.log(
        `Tests that need the data in ../shared were skipped (${skipped.length}), in: ${[...files].join(', ')}.`,
      );
    }
  },
};
