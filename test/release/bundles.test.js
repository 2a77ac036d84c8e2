import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../../dev/stack/paths.js';
import { runExpo } from '../support/release/commands.js';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');
const MAX_BUNDLE_BYTE_COUNT = 6 * 1024 * 1024;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

beforeAll(() => {
  runExpo(['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundlePath;
  let sourcePaths;
  let assets;

  beforeAll(() => {
    const metadata = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json')).fileMetadata[platform];
    bundlePath = path.join(EXPORT_DIRECTORY, metadata.bundle);
    sourcePaths = readJson(`${bundlePath}.map`).sources;
    assets = metadata.assets;
  });

  test('is Hermes bytecode of at most 6 MiB', () => {
    expect(path.extname(bundlePath)).toBe('.hbc');
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTE_COUNT);
  });

  test('has the device adapters', () => {
    expect(sourcePaths).toContain(`/adapters/widgets/createWidgets.${platform}.js`);
  });

  test('has no development, test, server or browser code', () => {
    const pattern =
      /^\/(dev|test|scripts|functions(?!\/domain))\/|\/(firebase-admin|maplibre-gl|react-native-web)\//;

    expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
  });

  test('has only the five text fonts and Ionicons', () => {
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(6);
  });
});
