import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parsePlaceRow } from './parsePlaceRow.js';
import { CsvFileError, readCsvRows } from './readCsvRows.js';

async function getPhotoErrors(photoPath) {
  // Loaded on demand, since the Firebase SDKs behind it take longer to load than a dry run takes.
  const { encodePhoto } = await import('../../functions/photos/encodePhoto.js');
  try {
    await encodePhoto(await readFile(photoPath));
    return [];
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'The file does not exist.' : error.message;
    return [{ column: 'photos', message: `${photoPath}: ${cause}` }];
  }
}

async function parseRow({ cellsByColumn, structureError }, photoDirectory) {
  if (structureError) return { errors: [{ column: null, message: structureError }] };
  const { place, errors } = parsePlaceRow(cellsByColumn);
  if (!place) return { errors };

  const photos = place.photos.map((photo) =>
    path.resolve(photoDirectory, photo.replaceAll('\\', '/')),
  );
  const photoErrors = await Promise.all(photos.map(getPhotoErrors));
  return { place: { ...place, photos }, errors: photoErrors.flat() };
}

async function parseRows(rows, { photoDirectory = '.', onProgress }) {
  const result = { places: [], errors: [], repeatedRows: [] };
  const linesByPlaceId = new Map();

  for (const [index, row] of rows.entries()) {
    const { place, errors } = await parseRow(row, photoDirectory);
    if (errors.length > 0) {
      result.errors.push(...errors.map((error) => ({ line: row.line, ...error })));
    } else if (linesByPlaceId.has(place.id)) {
      result.repeatedRows.push({ line: row.line, firstLine: linesByPlaceId.get(place.id) });
    } else {
      linesByPlaceId.set(place.id, row.line);
      result.places.push(place);
    }
    onProgress?.(index + 1, rows.length);
  }
  return result;
}

/**
 * Validates a CSV file's `bytes` and the photos that it names, relative to `options.photoDirectory`.
 * Returns `{ places, errors: [{ line, column, message }], repeatedRows: [{ line, firstLine }] }`.
 */
export async function parsePlacesCsv(bytes, options = {}) {
  try {
    return await parseRows(readCsvRows(bytes), options);
  } catch (error) {
    if (!(error instanceof CsvFileError)) throw error;
    const errors = [{ line: error.line, column: null, message: error.message }];
    return { places: [], errors, repeatedRows: [] };
  }
}
