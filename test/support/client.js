function encodeBody(body) {
  if (body === undefined || body instanceof FormData) {
    return { body };
  }
  return {
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
  };
}

/** Calls routes under `/api` over HTTP. Each gives `{status, headers, body}`. */
export function createTestClient(url, accessToken) {
  const createMethod = method => async (path, payload) => {
    const { body, headers } = encodeBody(payload);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body,
      headers: {
        ...headers,
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    delete: createMethod('DELETE'),
  };
}
