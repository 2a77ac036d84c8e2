import { once } from 'node:events';

import express, { json } from 'express';

import { createChargeRoutes } from './chargeRoutes.js';
import { createLedger } from './ledger.js';
import { createTokenRoutes } from './tokenRoutes.js';

function allowBrowserPreview(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    Connection: 'close',
  });
  return request.method === 'OPTIONS' ? response.sendStatus(204) : next();
}

/** Serves the contract of docs/payments.md. Returns `{ url, ledger, faults, server, stop }`. */
export async function startFakePaymentService({ host = '127.0.0.1', port = 0, state } = {}) {
  const ledger = createLedger(state);
  const faults = [];
  const server = express()
    .use(allowBrowserPreview, json(), createTokenRoutes(ledger), createChargeRoutes(ledger, faults))
    .listen(port, host);
  await once(server, 'listening');

  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { url: `http://${host}:${server.address().port}`, ledger, faults, server, stop };
}
