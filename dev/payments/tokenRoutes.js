import { Router, urlencoded } from 'express';

import { requireKey } from './requireKey.js';
import { PAYMENT_KEYS } from './testCards.js';

function renderPage(bodyHtml) {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Test Bank</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body { font: 17px/1.5 system-ui; max-width: 22em; margin: 15vh auto; padding: 0 1em; text-align: center }
  button, a { display: block; width: 100%; margin-top: 12px; padding: 14px 0; font: inherit }
</style>
<h1>Test Bank</h1>${bodyHtml}</html>`;
}

const CHALLENGE_PAGE = renderPage(`<p>Do you approve this payment to Wendwell?</p>
<form method="post">
  <button name="status" value="ready">Approve</button>
  <button name="status" value="failed">Refuse</button>
</form>`);

function renderReturnPage(returnUrl) {
  return renderPage(`<p>You can close this page.</p><a href="${encodeURI(returnUrl)}">Back to Wendwell</a>
<script>window.close(); document.links[0].click();</script>`);
}

/** The routes that the app calls, and the bank's 3-D Secure page. */
export function createTokenRoutes(ledger) {
  const router = Router();
  const requirePublicKey = requireKey(PAYMENT_KEYS.publicKey);

  function sendToken(request, response, { id, status }) {
    const pageUrl = `${request.protocol}://${request.get('host')}/authenticate/${id}`;
    response.json({
      id,
      status,
      authenticationUrl: status === 'requires_authentication' ? pageUrl : null,
    });
  }

  router.param('tokenId', (request, response, next, tokenId) => {
    response.locals.token = ledger.state.tokens[tokenId];
    return response.locals.token ? next() : response.sendStatus(404);
  });

  router.post('/v1/tokens', requirePublicKey, (request, response) => {
    const isValid = request.body?.card?.number && Number.isInteger(request.body.amount);
    if (!isValid) return response.sendStatus(422);
    return sendToken(request, response, ledger.createToken(request.body));
  });

  router.get('/v1/tokens/:tokenId', requirePublicKey, (request, response) =>
    sendToken(request, response, response.locals.token),
  );

  router.get('/authenticate/:tokenId', (request, response) => response.send(CHALLENGE_PAGE));

  router.post('/authenticate/:tokenId', urlencoded({ extended: false }), (request, response) => {
    const { token } = response.locals;
    if (token.status === 'requires_authentication') {
      token.status = request.body.status === 'ready' ? 'ready' : 'failed';
    }
    response.send(renderReturnPage(token.returnUrl));
  });

  return router;
}
