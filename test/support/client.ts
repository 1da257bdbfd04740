/** A JSON client of the API. Any status is an answer: `{status, headers, body}`. */
export function createClient(baseUrl: string, token?: string) {
  async function request(method: string, path: string, body?: unknown) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const text = await response.text();
    const isJson = text && headers.get('content-type')?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(text) : text };
  }

  return {
    get: (path: string, query?: object) =>
      request('GET', query ? `${path}?${new URLSearchParams(Object.entries(query))}` : path),
    post: (path: string, body?: unknown) => request('POST', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
  };
}
