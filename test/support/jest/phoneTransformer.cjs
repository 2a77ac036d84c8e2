const babelJest = require('babel-jest');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const hashTexts = (...texts) => createHash('sha1').update(texts.join('\0')).digest('hex');
const toolchainHash = hashTexts(
  readFileSync(__filename, 'utf8'),
  readFileSync(require.resolve('../../../babel.config.cjs'), 'utf8'),
  require('babel-preset-expo/package.json').version,
);

/**
 * babel-jest with one cache for both platforms, which halves the compile time of a first run. Outside
 * production, Babel's output depends on the platform only where it inlines process.env.EXPO_OS.
 */
exports.createTransformer = ({ platform }) => {
  const { canInstrument, process } = babelJest.createTransformer({
    // `engine` selects the syntax transforms of a phone build, which are fewer than the default ones.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

  function getCacheKey(sourceText, sourcePath, { instrument }) {
    const inlinedPlatform = sourceText.includes('EXPO_OS') && platform;
    return hashTexts(toolchainHash, sourceText, sourcePath, instrument, inlinedPlatform);
  }

  return { canInstrument, process, getCacheKey };
};
