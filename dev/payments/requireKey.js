/** Returns Express middleware that answers 401 unless `key` is the request's bearer token. */
export function requireKey(key) {
  return (request, response, next) =>
    request.get('Authorization') === `Bearer ${key}` ? next() : response.sendStatus(401);
}
