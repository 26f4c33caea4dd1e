/** A client of the public API for seeds, tests and benchmarks. It runs in Node and in the browser. */
export const createApiClient = ({ apiUrl, token }) => {
  /** Returns the Response, whatever its status. body is FormData or a JSON value. */
  const sendRequest = (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  };

  const requestJson = async (method, path, body) => {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path}: status ${response.status} ${text}`);
    }
    return text === '' ? undefined : JSON.parse(text);
  };

  return {
    apiUrl,
    token,
    sendRequest,
    get: path => requestJson('GET', path),
    put: (path, body) => requestJson('PUT', path, body),
    post: (path, body) => requestJson('POST', path, body),
    delete: path => requestJson('DELETE', path),
  };
};
