import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { TARGET_OPTIONS, connectToTarget, resolveTarget } from './firebaseTarget.js';
import { parsePlacesCsv } from './importPlaces/parsePlacesCsv.js';

const USAGE = `Usage: npm run import-places -- FILE (--emulator | --project PROJECT_ID | --dry-run)

  --emulator      Write to the emulators that "npm run dev" starts.
  --project ID    Write to this Firebase project, with Application Default Credentials.
  --dry-run       Validate FILE and write nothing. Needs no server.
  --json          With --dry-run, print { "places": [...], "errors": [...] }.
  --skip-invalid  Import the valid rows even though other rows are invalid.

docs/import.md describes the columns.`;

const OPTIONS = {
  ...TARGET_OPTIONS,
  'dry-run': { type: 'boolean' },
  json: { type: 'boolean' },
  'skip-invalid': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};
const PROGRESS_INTERVAL_MS = 1000;
const MAX_LISTED_REPEAT_COUNT = 10;

function createProgressReporter(verb) {
  let lastReportTime = Date.now();
  return function reportProgress(doneCount, totalCount) {
    if (doneCount < totalCount && Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
    lastReportTime = Date.now();
    console.log(`${verb} ${doneCount} of ${totalCount}`);
  };
}

async function parseFile(fileArgument, { onProgress } = {}) {
  // npm runs scripts in the project root, and INIT_CWD is where the operator typed the command.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const bytes = await readFile(filePath).catch((cause) => {
    throw new Error(`Cannot read ${filePath} (${cause.code}).`, { cause });
  });
  return parsePlacesCsv(bytes, { photoDirectory: path.dirname(filePath), onProgress });
}

function printReport({ places, errors, repeatedRows }) {
  for (const { line, column, message } of errors) {
    const position = [line && `Line ${line}`, column && `column ${column}`]
      .filter(Boolean)
      .join(', ');
    console.error(position ? `${position}: ${message}` : message);
  }
  for (const { line, firstLine } of repeatedRows.slice(0, MAX_LISTED_REPEAT_COUNT)) {
    console.log(`Line ${line} repeats the place on line ${firstLine} and is ignored.`);
  }
  const invalidCount = new Set(errors.map((error) => error.line)).size;
  console.log(
    `Rows: ${places.length} valid, ${repeatedRows.length} repeated, ${invalidCount} invalid.`,
  );
}

function isImportable({ places, errors }, options) {
  return errors.length === 0 || (Boolean(options['skip-invalid']) && places.length > 0);
}

async function writeToTarget(target, places) {
  const app = await connectToTarget(target);
  const { getFirestore } = await import('firebase-admin/firestore');
  const { importPlaces } = await import('./importPlaces/importPlaces.js');
  const createdCount = await importPlaces(getFirestore(app), places, {
    onProgress: createProgressReporter('Processed'),
  });
  console.log(
    `Imported ${createdCount} into ${target.projectId}; ${places.length - createdCount} already existed.`,
  );
}

async function printJsonReport(fileArgument, options) {
  if (!options['dry-run']) throw new Error('--json requires --dry-run.');
  const { places, errors } = await parseFile(fileArgument);
  console.log(JSON.stringify({ places, errors }, null, 2));
  if (!isImportable({ places, errors }, options)) process.exitCode = 1;
}

async function importFile(fileArgument, options) {
  const target = options['dry-run'] ? null : resolveTarget(options);
  const result = await parseFile(fileArgument, { onProgress: createProgressReporter('Checked') });
  printReport(result);
  if (!isImportable(result, options)) {
    const advice = result.places.length > 0 ? ' Fix the invalid rows, or add --skip-invalid.' : '';
    throw new Error(`Nothing was written.${advice}`);
  }
  if (target) await writeToTarget(target, result.places);
  else console.log('Dry run: nothing was written.');
}

try {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (options.help) console.log(USAGE);
  else if (positionals.length !== 1) throw new Error(USAGE);
  else if (options.json) await printJsonReport(positionals[0], options);
  else await importFile(positionals[0], options);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
