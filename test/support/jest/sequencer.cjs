const Sequencer = require('@jest/test-sequencer').default;

const isNodeTest = ({ context }) => context.config.displayName.name === 'node';

/**
 * Starts one acceptance test, then the Node tests, then the rest. One worker compiles the app while the
 * others run tests that don't need it; otherwise each worker would compile the same files.
 */
module.exports = class CompileOnceSequencer extends Sequencer {
  sort(unsortedTests) {
    const tests = super.sort(unsortedTests);
    const firstTests = tests.filter(({ path }) => path.includes('/test/acceptance/')).slice(0, 1);
    return [...new Set([...firstTests, ...tests.filter(isNodeTest), ...tests])];
  }
};
