const babelJest = require('babel-jest');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const hashTexts = (...texts) => createHash('sha1').update(texts.join('\0')).digest('hex');
const readRootFile = (fileName) => readFileSync(require.resolve(`../../../${fileName}`), 'utf8');
const toolchainHash = hashTexts(
  readRootFile('babel.config.cjs'),
  require('babel-preset-expo/package.json').version,
);

/**
 * babel-jest with one cache for both platforms, which halves the compile time of a first run. Outside
 * production, Babel's output depends on the platform only where it inlines process.env.EXPO_OS.
 */
exports.createTransformer = ({ platform }) => {
  const { canInstrument, process } = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  });

  function getCacheKey(sourceText, sourcePath, { instrument }) {
    const inlinedPlatform = sourceText.includes('EXPO_OS') && platform;
    return hashTexts(toolchainHash, sourceText, sourcePath, instrument, inlinedPlatform);
  }

  return { canInstrument, process, getCacheKey };
};
