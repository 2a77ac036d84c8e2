import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import { startFakePaymentService } from './fakePaymentService.js';

const host = process.env.HOST;
const port = Number(process.env.PORT);
// The emulators keep bookings between runs, so their charges must stay refundable too.
const outputDirectory = new URL('../../.output/', import.meta.url);
const stateFile = new URL(`payments-${port}.json`, outputDirectory);
const temporaryFile = new URL(`${stateFile}.tmp`);

const state = existsSync(stateFile) ? JSON.parse(readFileSync(stateFile, 'utf8')) : undefined;
const { url, ledger, server } = await startFakePaymentService({ host, port, state });

function saveState() {
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(temporaryFile, JSON.stringify(ledger.state));
  renameSync(temporaryFile, stateFile);
}

server.on('request', (request, response) => response.on('close', saveState));
console.log(`Fake payment service: ${url}`);
