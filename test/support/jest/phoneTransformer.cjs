const babelJest = require('babel-jest');
const { createHash, randomUUID } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const hashTexts = (...texts) => createHash('sha1').update(texts.join('\0')).digest('hex');
const toolchainHash = hashTexts(
  ...[__filename, '../../../babel.config.cjs', '../../../package-lock.json'].map((filePath) =>
    readFileSync(path.resolve(__dirname, filePath), 'utf8'),
  ),
);

function writeFileAtomically(filePath, text) {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, filePath);
}

/**
 * babel-jest with a cache that both platforms share, since Jest's own is per project. Outside
 * production, Babel's output depends on the platform only where it inlines process.env.EXPO_OS.
 */
exports.createTransformer = ({ platform }) => {
  const babelTransformer = babelJest.createTransformer({
    // `engine` selects the syntax transforms of a phone build, which are fewer than the default ones.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

  function getCacheKey(sourceText, sourcePath, { instrument }) {
    const inlinedPlatform = sourceText.includes('EXPO_OS') && platform;
    return hashTexts(toolchainHash, sourceText, sourcePath, instrument, inlinedPlatform);
  }

  function transformFile(sourceText, sourcePath, options) {
    const cacheKey = getCacheKey(sourceText, sourcePath, options);
    const cachePath = path.join(options.config.cacheDirectory, 'phone', cacheKey);
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

    const result = babelTransformer.process(sourceText, sourcePath, options);
    writeFileAtomically(cachePath, JSON.stringify(result));
    return result;
  }

  return { canInstrument: true, getCacheKey, process: transformFile };
};
