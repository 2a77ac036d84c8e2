import { readFileSync } from 'node:fs';
import { LOGO_LEAF_PATH, LOGO_TRAIL_PATH } from '../domain/logoPaths.js';
import { html } from './html.js';
import { LANDING_TEXTS } from './landingTexts.js';

const STYLESHEET = { markup: readFileSync(new URL('landingPage.css', import.meta.url), 'utf8') };

const LOGO = html`<svg width="28" height="28" viewBox="0 0 100 100" aria-hidden="true">
  <path d="${LOGO_LEAF_PATH}" />
  <path d="${LOGO_TRAIL_PATH}" fill="var(--background)" />
</svg>`;

const LANDSCAPE = html`<svg class="cover" viewBox="0 0 480 220" aria-hidden="true">
  <circle cx="350" cy="70" r="30" fill="#fbbf24" />
  <path opacity="0.25" d="M0 150 90 60l60 55 70-75 110 110 70-50 80 60v60H0z" />
  <path opacity="0.5" d="M0 170q110-70 240-10t240-15v75H0z" />
  <path d="M0 200q140-30 260-5t220-15v40H0z" />
</svg>`;

function renderStoreLinks({ appStoreUrl, playStoreUrl }) {
  return Object.entries({ 'App Store': appStoreUrl, 'Google Play': playStoreUrl })
    .filter(([, url]) => url)
    .map(([label, url]) => html`<a class="button" href="${url}">${label}</a>`);
}

function renderPreviewImageTag({ baseUrl }, photoUrl) {
  if (!baseUrl || !photoUrl) return null;
  return html`<meta property="og:image" content="${baseUrl}${photoUrl}" />`;
}

/** Returns a complete HTML document. `appPath` is the part of the app link after the scheme. */
export function renderLayout(
  { language, settings },
  { title, summary, photoUrl, content, appPath },
) {
  const texts = LANDING_TEXTS[language];
  // The path is relative, so that it also works when the function is not at the origin's root.
  const cover = photoUrl ? html`<img class="cover" src="..${photoUrl}" alt="" />` : LANDSCAPE;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Wendwell</title>
        <meta name="description" content="${summary}" />
        <meta name="twitter:card" content="summary_large_image" />
        <meta property="og:site_name" content="Wendwell" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${summary}" />
        ${renderPreviewImageTag(settings, photoUrl)}
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        <header>${LOGO} Wendwell</header>
        <main>
          ${cover}
          <div class="content">
            <h1 dir="auto">${title}</h1>
            ${content}
            <a class="button primary" href="wendwell://${appPath}">${texts.openApp}</a>
            <div class="stores">${renderStoreLinks(settings)}</div>
          </div>
        </main>
        <footer>${texts.tagline}</footer>
      </body>
    </html>`.markup;
}
