import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getPhotoId, readPhoto } from '../../functions/photos/photoStore.js';
import { resolveTarget } from '../../scripts/firebaseTarget.js';
import { importPlaces } from '../../scripts/importPlaces/importPlaces.js';
import { parsePlacesCsv } from '../../scripts/importPlaces/parsePlacesCsv.js';
import { findDocuments } from '../support/server/documents.js';
import { buildImage } from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const directory = mkdtempSync(path.join(tmpdir(), 'wendwell-import-'));
afterAll(() => rmSync(directory, { recursive: true }));

function buildCsv(names, photos = '') {
  const rows = names.map(
    (name) => `${name},other,A weekly market for the growers of the valley.,1,2,GH,${photos}`,
  );
  return ['name,category,description,lat,lng,countryCode,photos', ...rows].join('\n');
}

function runCommand(csvText, options) {
  const filePath = path.join(directory, 'places.csv');
  writeFileSync(filePath, csvText);
  return spawnSync(process.execPath, ['scripts/import-places.js', filePath, ...options], {
    encoding: 'utf8',
    env: process.env,
  });
}

async function importCsv({ firestore }, csvText) {
  const { places } = await parsePlacesCsv(Buffer.from(csvText), { photoDirectory: directory });
  return importPlaces(firestore, places);
}

describe('the command', () => {
  test('--dry-run --json prints places and errors', () => {
    const { stdout } = runCommand(buildCsv(['Market', 'X']), ['--dry-run', '--json']);

    expect(JSON.parse(stdout)).toMatchObject({
      places: [{ name: 'Market' }],
      errors: [{ line: 3, column: 'name' }],
    });
  });

  test('writes nothing while a row is invalid', async () => {
    const context = createIsolatedContext();

    const result = runCommand(buildCsv(['Market', 'X']), [
      '--emulator',
      '--project',
      context.projectId,
    ]);

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Line 3, column name'),
    });
    expect(await findDocuments(context, 'places')).toEqual([]);
  });

  test('--skip-invalid publishes the valid rows', async () => {
    const context = createIsolatedContext();

    runCommand(buildCsv(['Market', 'X']), [
      '--emulator',
      '--project',
      context.projectId,
      '--skip-invalid',
    ]);

    expect(await findDocuments(context, 'places')).toMatchObject([
      { name: 'Market', status: 'published', submittedBy: null, isImported: true },
    ]);
  });
});

test.each([
  [{}, {}, 'Name a target'],
  [{ emulator: true, project: 'guide' }, {}, 'must start with "demo-"'],
  [{ project: 'demo-guide' }, {}, 'Add --emulator'],
  [{ project: 'guide' }, { FIRESTORE_EMULATOR_HOST: 'localhost' }, 'Unset it'],
])('resolveTarget refuses %j in the environment %j', (options, environment, message) => {
  expect(() => resolveTarget(options, environment)).toThrow(message);
});

describe('importPlaces', () => {
  test('indexes every place', async () => {
    const context = createIsolatedContext();

    await importCsv(context, buildCsv(['East Market', 'West Market']));

    const shards = await findDocuments(context, 'placeIndexShards');
    const places = await findDocuments(context, 'places');
    expect(shards.flatMap((shard) => Object.keys(shard.summariesByPlaceId)).sort()).toEqual(
      places.map(({ id }) => id),
    );
  });

  test('a resumed run adds only what is missing', async () => {
    const context = createIsolatedContext();
    await importCsv(context, buildCsv(['East Market']));

    expect(await importCsv(context, buildCsv(['East Market', 'West Market']))).toBe(1);
  });

  test("a second run keeps a moderator's changes", async () => {
    const context = createIsolatedContext();
    await importCsv(context, buildCsv(['Market']));
    const [{ id }] = await findDocuments(context, 'places');
    const changes = { name: 'Valley Market', status: 'unpublished' };
    await context.firestore.doc(`places/${id}`).update(changes);

    await importCsv(context, buildCsv(['Market']));

    expect(await findDocuments(context, 'places')).toMatchObject([changes]);
  });

  test('stores a photo named relative to the file', async () => {
    const context = createIsolatedContext();
    await buildImage().toFile(path.join(directory, 'stall.png'));

    await importCsv(context, buildCsv(['Market'], 'stall.png'));

    const [{ photoUrls }] = await findDocuments(context, 'places');
    expect(
      await readPhoto(context.firestore, getPhotoId(photoUrls[0]), 'thumbnail'),
    ).not.toBeNull();
  });
});
