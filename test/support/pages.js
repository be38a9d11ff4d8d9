/** Requests a path outside `/api`. Returns `{status, headers, text}`. */
export async function fetchPage(server, path, acceptLanguage = 'en') {
  const response = await fetch(server.url + path, {
    headers: { 'accept-language': acceptLanguage },
  });
  const { status, headers } = response;
  return { status, headers, text: await response.text() };
}

export const fetchPageText = async (...args) => (await fetchPage(...args)).text;

/** Returns the content of an Open Graph tag, such as 'title' for og:title. */
export const getOpenGraphValue = (html, name) =>
  new RegExp(`<meta property="og:${name}" content="([^"]*)"`).exec(html)?.[1];
