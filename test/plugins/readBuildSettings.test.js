import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readBuildSettings } from '../../plugins/readBuildSettings.js';

const readRootFile = (fileName) =>
  readFileSync(new URL(`../../${fileName}`, import.meta.url), 'utf8');
const VALID_SETTINGS = parseEnv(readRootFile('dev/build.env'));

test('complete settings are returned', () => {
  expect(readBuildSettings(VALID_SETTINGS)).toEqual({ ...VALID_SETTINGS });
});

test.each(Object.keys(VALID_SETTINGS))('an empty %s is named in the error', (name) => {
  expect(() => readBuildSettings({ ...VALID_SETTINGS, [name]: '' })).toThrow(`${name} is missing`);
});

test.each([
  ['EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN', 'sk.secret'],
  ['EXPO_PUBLIC_WEB_BASE_URL', 'http://wendwell.example'],
  ['EXPO_PUBLIC_WEB_BASE_URL', 'https://functions.example/web'],
  ['EXPO_PUBLIC_PAYMENT_SERVICE_URL', 'http://payments.example'],
])('%s=%s is rejected', (name, value) => {
  expect(() => readBuildSettings({ ...VALID_SETTINGS, [name]: value })).toThrow(`${name} must be`);
});

test('a payment service needs its public key', () => {
  const settings = {
    ...VALID_SETTINGS,
    EXPO_PUBLIC_PAYMENT_SERVICE_URL: 'https://payments.example',
  };

  expect(() => readBuildSettings(settings)).toThrow('EXPO_PUBLIC_PAYMENT_PUBLIC_KEY is missing');
});

test('.env.example lists every setting that a build reads', () => {
  const usedNames = new Set([
    ...Object.keys(VALID_SETTINGS),
    ...readRootFile('index.js').match(/EXPO_PUBLIC_\w+/g),
  ]);

  expect(new Set(Object.keys(parseEnv(readRootFile('.env.example'))))).toEqual(usedNames);
});
