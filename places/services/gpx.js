import { escape } from 'es-toolkit/string';

// XML 1.0 cannot represent these characters, even as entities.
const INVALID_XML_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text) {
  return escape(text.replace(INVALID_XML_PATTERN, ''));
}

function buildWaypoint({ name, description, website, category, lat, lng }) {
  // GPX longitudes are in [-180, 180).
  const longitude = lng.toFixed(6).replace(/^180\./, '-180.');
  return [
    `  <wpt lat="${lat.toFixed(6)}" lon="${longitude}">`,
    `    <name>${escapeXml(name)}</name>`,
    description && `    <desc>${escapeXml(description)}</desc>`,
    website && `    <link href="${escapeXml(website)}"/>`,
    `    <type>${category}</type>`,
    '  </wpt>',
  ].filter(Boolean);
}

/** Returns a GPX 1.1 document with one waypoint for each of `places`, or of their summaries. */
export function buildGpx(places) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Wendwell" xmlns="http://www.topografix.com/GPX/1/1">',
    ...places.flatMap(buildWaypoint),
    '</gpx>',
    '',
  ].join('\n');
}
