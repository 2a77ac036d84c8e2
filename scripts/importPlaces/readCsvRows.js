import Papa from 'papaparse';

import { getWords } from '../../functions/domain/text.js';

const REQUIRED_COLUMNS = ['name', 'category', 'description', 'lat', 'lng', 'countryCode'];
const OPTIONAL_COLUMNS = ['impactTags', 'address', 'town', 'website', 'partnerUrl', 'photos'];
/** Headers that stand for a column when the file has none with the column's own name. */
const HEADER_ALIASES = {
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
  countryCode: ['country'],
  town: ['city'],
};
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 50;

/** A fault that makes the whole file unreadable. */
export class CsvFileError extends Error {
  constructor(message, line = null) {
    super(message);
    this.line = line;
  }
}

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError(
      'The file is not UTF-8 text. In Excel choose Save As, then "CSV UTF-8". In LibreOffice save as ' +
        '"Text CSV" with the character set "Unicode (UTF-8)".',
    );
  }
}

function toHeaderKey(text) {
  return getWords(text).join('');
}

function findColumnIndex(headerKeys, column) {
  const keys = [toHeaderKey(column), ...(HEADER_ALIASES[column] ?? [])];
  return keys.map((key) => headerKeys.indexOf(key)).find((index) => index !== -1) ?? -1;
}

function parseHeader(lineText, lineIndex, delimiter) {
  const cells = Papa.parse(lineText, { delimiter }).data[0] ?? [];
  const keys = cells.map(toHeaderKey);
  const missingColumns = REQUIRED_COLUMNS.filter((column) => findColumnIndex(keys, column) === -1);
  return { line: lineIndex + 1, delimiter, cells, keys, missingColumns };
}

/** Returns the line and delimiter that yield most of the required columns. */
function findHeader(lines) {
  const [header] = lines
    .slice(0, MAX_TITLE_LINE_COUNT)
    .flatMap((text, index) => DELIMITERS.map((delimiter) => parseHeader(text, index, delimiter)))
    .sort((first, second) => first.missingColumns.length - second.missingColumns.length);

  if (header.missingColumns.length === REQUIRED_COLUMNS.length) {
    throw new CsvFileError(
      `No header row found. Expected a UTF-8 CSV file with the columns ${REQUIRED_COLUMNS.join(', ')}.`,
    );
  }
  if (header.missingColumns.length > 0) {
    const columnList = header.missingColumns.join(', ');
    throw new CsvFileError(`The header lacks these columns: ${columnList}.`, header.line);
  }
  return header;
}

function getColumnIndexes({ keys, line }) {
  return [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS].map((column) => {
    const index = findColumnIndex(keys, column);
    if (index !== -1 && keys.lastIndexOf(keys[index]) !== index) {
      throw new CsvFileError(`The header has two ${column} columns. Remove or rename one.`, line);
    }
    return [column, index];
  });
}

function getStructureError({ data: cells, errors }, header) {
  if (errors.length > 0) {
    return 'A quoted cell is not closed properly, so it may include later lines. Write a quote inside a cell as "".';
  }
  if (cells.slice(header.cells.length).some((cell) => cell.trim() !== '')) {
    return `The row has ${cells.length} cells and the header has ${header.cells.length}. Put quotes around a cell that contains "${header.delimiter}".`;
  }
  return null;
}

/**
 * Returns `{ line, cellsByColumn, structureError }` for each data row of a CSV file's `bytes`, where
 * `line` is the 1-based line on which the row starts. Throws a CsvFileError.
 */
export function readCsvRows(bytes) {
  const lines = decodeText(bytes).split(/\r*\n|\r/);
  const header = findHeader(lines);
  const columnIndexes = getColumnIndexes(header);
  const bodyText = lines.slice(header.line).join('\n');
  const rows = [];
  let line = header.line + 1;
  let offset = 0;

  Papa.parse(bodyText, {
    delimiter: header.delimiter,
    newline: '\n',
    step(result) {
      const cells = result.data;
      const rowText = cells.join('');
      if (rowText.trim() !== '' && rowText !== header.cells.join('')) {
        const cellEntries = columnIndexes.map(([column, index]) => [column, cells[index] ?? '']);
        const structureError = getStructureError(result, header);
        rows.push({ line, cellsByColumn: Object.fromEntries(cellEntries), structureError });
      }
      line += bodyText.slice(offset, result.meta.cursor).split('\n').length - 1;
      offset = result.meta.cursor;
    },
  });
  if (rows.length === 0)
    throw new CsvFileError('The file has no rows below its header.', header.line);
  return rows;
}
