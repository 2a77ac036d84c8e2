import { documentIdSchema } from '../domain/documentId.js';
import { inviteCodeSchema } from '../domain/invite.js';
import { findInviterId } from '../social/invites.js';
import { renderInvitePage, renderNotFoundPage, renderPlacePage } from './landingPages.js';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'";

function sendPage(response, settings, renderPage) {
  const language = response.req.acceptsLanguages('en', 'fr') || 'en';
  response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY).vary('Accept-Language');
  response.type('html').send(renderPage({ language, settings }));
}

export function createPlaceRoute(firestore, settings) {
  return async (request, response, next) => {
    const { data: placeId } = documentIdSchema.safeParse(request.params.placeId);
    const place = placeId && (await firestore.doc(`places/${placeId}`).get()).data();
    if (place?.status !== 'published') return next();
    return sendPage(response, settings, (site) => renderPlacePage(site, { id: placeId, ...place }));
  };
}

export function createInviteRoute(firestore, settings) {
  return async (request, response, next) => {
    const { data: code } = inviteCodeSchema.safeParse(request.params.code);
    const inviterId = code && (await findInviterId(firestore, code));
    const inviter = inviterId && (await firestore.doc(`users/${inviterId}`).get()).data();
    if (!inviter) return next();
    const invite = { code, inviterName: inviter.displayName };
    return sendPage(response, settings, (site) => renderInvitePage(site, invite));
  };
}

export function createNotFoundRoute(settings) {
  return (_request, response) => sendPage(response.status(404), settings, renderNotFoundPage);
}
