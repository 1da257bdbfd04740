import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import type { Reporter, TestCase } from 'vitest/node';
import { hasShared } from './shared.ts';

const LONGEST_CAUSE = 700;

const fileOf = (test: TestCase) => path.basename(test.module.moduleId, '.test.ts');

/** Ends a run with a line for each test that failed, even if only at first, and one for those left out. */
export const closingReporter: Reporter = {
  onTestRunEnd(modules) {
    const tests = modules.flatMap(module => [...module.children.allTests()]);
    const skipped = tests.filter(test => test.result().state === 'skipped');
    if (!hasShared && skipped.length > 0) {
      const files = [...new Set(skipped.map(fileOf))].join(', ');
      console.log(
        `Tests that need the data in ../shared were skipped (${skipped.length}), in: ${files}.`,
      );
    }
    for (const test of tests) {
      const { state, errors: [error] = [] } = test.result();
      if (error) {
        const verdict = state === 'passed' ? 'Passed on a retry' : 'Failed';
        const cause = stripVTControlCharacters(error.message).replace(/\s+/g, ' ');
        console.log(`${verdict}: ${fileOf(test)}, ${test.name}. ${cause.slice(0, LONGEST_CAUSE)}`);
      }
    }
  },
};
