/** Encodes `body`: FormData as multipart, a string as is, the rest as JSON. */
function encodeBody(body) {
  if (body === undefined || body instanceof FormData) {
    return { payload: body };
  }
  return {
    payload: typeof body === 'string' ? body : JSON.stringify(body),
    contentType: 'application/json',
  };
}

/**
 * Calls the route `name`, such as 'GET /api/places/:id', as `caller`. `id` and
 * the values of `query` must already be URL-encoded.
 */
export function callRoute(server, name, caller, input) {
  const { id, query = {}, body, headers } = input;
  const [method, pattern] = name.split(' ');
  const { payload, contentType } = encodeBody(body);
  const queryString = Object.entries(query)
    .map(([key, value]) => `${key}=${value}`)
    .join('&');
  return server.app.inject({
    method,
    url: `${pattern.replace(/:\w+/, id)}?${queryString}`,
    payload,
    headers: {
      ...(contentType && { 'content-type': contentType }),
      ...(caller && { authorization: `Bearer ${caller.tokens.access_token}` }),
      ...headers,
    },
  });
}
