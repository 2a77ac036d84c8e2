import { truncate } from 'es-toolkit/compat';
import { getCountryName } from '../domain/countries.js';
import { html } from './html.js';
import { renderLayout } from './landingLayout.js';
import { LANDING_TEXTS } from './landingTexts.js';

const SUMMARY_MAX_LENGTH = 200;

// `site` is `{ language, settings }`.

export function renderPlacePage(site, place) {
  const category = LANDING_TEXTS[site.language].categories[place.category];
  const countryName = getCountryName(place.countryCode, site.language);
  const locality = [place.town, countryName].filter(Boolean).join(', ');
  return renderLayout(site, {
    title: place.name,
    summary: truncate(place.description, { length: SUMMARY_MAX_LENGTH, omission: '…' }),
    photoUrl: place.photoUrls[0],
    appPath: `places/${place.id}`,
    content: html`<p class="secondary">${category} · ${locality}</p>
      <p class="description" dir="auto">${place.description}</p>`,
  });
}

export function renderInvitePage(site, { code, inviterName }) {
  const texts = LANDING_TEXTS[site.language];
  return renderLayout(site, {
    title: texts.getInviteTitle(inviterName),
    summary: texts.inviteSummary,
    appPath: `invites/${code}`,
    content: html`<p>${texts.inviteSummary}</p>
      <p class="secondary">${texts.inviteCodeHint}</p>
      <p class="code">${code}</p>`,
  });
}

export function renderNotFoundPage(site) {
  const texts = LANDING_TEXTS[site.language];
  return renderLayout(site, {
    title: texts.notFoundTitle,
    summary: texts.notFoundSummary,
    appPath: 'explore',
    content: html`<p class="secondary">${texts.notFoundSummary}</p>`,
  });
}
