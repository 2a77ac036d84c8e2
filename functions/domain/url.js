const WEB_SCHEME_PATTERN = /^https?:\/\//i;
/** A dotted host name without credentials, an optional port, then an optional path or query. */
const WEB_URL_PATTERN =
  /^https?:\/\/([^\s./?#@:\\%,;"<>]+\.)+[^\s./?#@:\\%,;"<>]+(:\d+)?([/?#]\S*)?$/;

function isParsableUrl(url) {
  try {
    return Boolean(new URL(url).hostname);
  } catch {
    return false;
  }
}

/**
 * Returns `text` as an http(s) URL, with https:// added when it has no scheme. Returns null when
 * `text` is empty, has another scheme or is not a web address.
 */
export function normalizeWebUrl(text) {
  const trimmedText = (text ?? '').trim().replace(/[ "<>]/g, encodeURIComponent);
  const url = WEB_SCHEME_PATTERN.test(trimmedText)
    ? trimmedText.replace(WEB_SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${trimmedText}`;
  return WEB_URL_PATTERN.test(url) && isParsableUrl(url) ? url : null;
}
