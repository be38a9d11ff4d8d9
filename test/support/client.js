function encode(body) {
  if (body === undefined || body instanceof FormData) {
    return { body };
  }
  return {
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
  };
}

/** Calls routes under `/api` over HTTP. Each gives `{status, headers, body}`. */
export function apiAt(url, accessToken) {
  const call = method => async (path, payload) => {
    const { body, headers } = encode(payload);
    const reply = await fetch(`${url}/api${path}`, {
      method,
      body,
      headers: {
        ...headers,
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer()),
    };
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    delete: call('DELETE'),
  };
}
