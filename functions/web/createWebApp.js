import express from 'express';
import { getAndroidAssociation, getAppleAssociation } from './appAssociations.js';
import { createInviteRoute, createNotFoundRoute, createPlaceRoute } from './landingRoutes.js';
import { createPhotoRoute } from './photoRoute.js';
import { createUsageRoute } from './usageRoute.js';

/** Returns the request handler of the `web` function. Cloud Functions parses the request body. */
export function createWebApp({ firestore }, settings) {
  const app = express();
  app.disable('x-powered-by');
  app.get('/photos/:photoId', createPhotoRoute(firestore, 'full'));
  app.get('/photos/:photoId/thumbnail', createPhotoRoute(firestore, 'thumbnail'));
  app.get('/places/:placeId', createPlaceRoute(firestore, settings));
  app.get('/invites/:code', createInviteRoute(firestore, settings));
  app.get('/.well-known/apple-app-site-association', (_request, response) =>
    response.json(getAppleAssociation(settings)),
  );
  app.get('/.well-known/assetlinks.json', (_request, response) =>
    response.json(getAndroidAssociation(settings)),
  );
  app.post('/usage', createUsageRoute(firestore));
  // A link that was cut inside a percent-escape gets the not-found page too.
  app.use((error, _request, _response, next) => next(error instanceof URIError ? null : error));
  app.use(createNotFoundRoute(settings));
  return app;
}
