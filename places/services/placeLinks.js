/** Returns the link that opens directions to `place` in the maps app of `platform`. */
export function getDirectionsUrl({ name, lat, lng }, platform) {
  // toFixed avoids the exponent notation of coordinates near zero.
  const coordinates = `${Number(lat.toFixed(6))},${Number(lng.toFixed(6))}`;
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

  return platform === 'android'
    ? `geo:${coordinates}?q=${coordinates}(${label})`
    : `https://maps.apple.com/?daddr=${coordinates}&q=${label}`;
}

/** Returns the link that opens the place in the app, or its web page without the app. */
export function getPlaceUrl(webBaseUrl, placeId) {
  return `${webBaseUrl}/places/${encodeURIComponent(placeId)}`;
}
